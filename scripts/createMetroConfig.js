const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

/** The bundler configuration of the phone app and of the preview, whose root is dev/. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.dirname(require.resolve('../package.json'))];
  // A module is evaluated on first use, so start-up does not pay for screens that are not open.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
