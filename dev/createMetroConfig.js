const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** `projectRoot` is the directory of an entry under dev/. */
module.exports = function createMetroConfig(projectRoot) {
  const repositoryRoot = path.resolve(projectRoot, '../..');
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];

  return withNativeWind(config, {
    input: path.join(repositoryRoot, 'src/global.css'),
    configPath: path.join(repositoryRoot, 'tailwind.config.ts'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
