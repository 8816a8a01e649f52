const { createMetroConfig } = require('../scripts/createMetroConfig');

const config = createMetroConfig(__dirname);
// Compression takes a fifth of the build time, and this bundle is only served on loopback.
config.transformer.minifierConfig.compress = false;

module.exports = config;
