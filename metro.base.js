const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration that the app and the preview share. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.transformer.babelTransformerPath = require.resolve('@lingui/metro-transformer/expo');
  // Evaluates a module at its first use, so that start-up runs only the code that Home needs.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  config.resolver.sourceExts.push('po');
  return config;
}

module.exports = { createMetroConfig };
