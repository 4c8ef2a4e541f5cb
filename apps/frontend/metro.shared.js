const { getDefaultConfig } = require('expo/metro-config');

/** The app's Metro settings, for the release project and the one in dev/ alike. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  // SQLite in a browser.
  config.resolver.assetExts.push('wasm');
  // A module first runs when it is first used, so start-up pays only for Today.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // All checkouts share Metro's cache, and the transform of a DOM component contains its absolute path.
  config.cacheVersion = __dirname;
  return config;
};
