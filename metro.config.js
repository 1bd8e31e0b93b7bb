const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The preview's SQLite is a WebAssembly asset.
config.resolver.assetExts.push('wasm');

// Inline requires defer each module to its first use, so that launch evaluates only what Home needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
