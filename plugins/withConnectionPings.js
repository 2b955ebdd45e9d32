const { withMainApplication } = require('expo/config-plugins');

const ANCHOR = 'super.onCreate()';
const CLIENT_FACTORY = `
    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder(this)
        .connectTimeout(10, java.util.concurrent.TimeUnit.SECONDS)
        .pingInterval(10, java.util.concurrent.TimeUnit.SECONDS)
        .build()
    }`;

/**
 * React Native's Android HTTP client has no timeouts, and the Firebase SDK cancels no request.
 * Without pings, every retry would join a connection that died silently, as in a closet.
 */
module.exports = function withConnectionPings(config) {
  return withMainApplication(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(ANCHOR)) throw new Error(`MainApplication has no "${ANCHOR}".`);
    if (!contents.includes(CLIENT_FACTORY)) {
      modConfig.modResults.contents = contents.replace(ANCHOR, ANCHOR + CLIENT_FACTORY);
    }
    return modConfig;
  });
};
