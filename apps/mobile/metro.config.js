const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser's QR decoder is bundled as an asset, so that it comes from our server and not a CDN.
config.resolver.assetExts.push('wasm');

config.resolver.sourceExts.push('po');
config.transformer.babelTransformerPath = require.resolve('@lingui/metro-transformer/expo');

// The address is compiled into cached modules, so a release would otherwise keep the previous one.
config.cacheVersion += process.env.EXPO_PUBLIC_SERVER_URL ?? '';

// A module is run when it is first used. With `getComponent` in the routes, a launch runs only the
// code of the screen that opens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
