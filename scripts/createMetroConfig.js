const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.dirname(__dirname);

/** Returns the Metro configuration for `projectRoot`: the repository root or `dev/`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];
  // The default for two cores is one worker.
  config.maxWorkers = Math.max(config.maxWorkers, 2);
  // A module is evaluated when one of its exports is first used, so startup skips unused features.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: path.join(repositoryRoot, 'app/global.css'),
    configPath: path.join(repositoryRoot, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
