const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Inline requires evaluate a module at its first use, so launch skips pdf-lib, Papa Parse and the
// like. The entry point is exempt: its adapters must hold the splash screen before the first render.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: { blockList: { [require.resolve('./index.ts')]: true } },
  },
});

module.exports = config;
