const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const tsx = require('tsx/cjs/api');

/** Gives tests Node's own fetch and module loader, which the React Native presets replace. */
module.exports = class EmulatorEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeFetch = fetch;
    this.global.requireInNode = (modulePath) => {
      const unregister = tsx.register();
      try {
        return require(`../../../${modulePath}`);
      } finally {
        unregister();
      }
    };
  }
};
