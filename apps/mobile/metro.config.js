const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser's QR decoder is bundled as an asset, so that it comes from our server and not a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
