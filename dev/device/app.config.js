const path = require('node:path');
const { getConfig } = require('expo/config');

// A development build reads its config from this server, so these fields must match the root's.
const { name, slug, scheme, platforms, userInterfaceStyle, extra } = getConfig(
  path.resolve(__dirname, '../..'),
  { skipPlugins: true },
).exp;

module.exports = { name, slug, scheme, platforms, userInterfaceStyle, extra };
