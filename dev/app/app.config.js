const { getConfig } = require('expo/config');
const path = require('node:path');

const projectRoot = path.resolve(__dirname, '../..');
const { exp } = getConfig(projectRoot, { isPublicConfig: true });

// The production config, with its paths made absolute.
module.exports = JSON.parse(JSON.stringify(exp), (_key, value) =>
  typeof value === 'string' && value.startsWith('./') ? path.join(projectRoot, value) : value,
);
