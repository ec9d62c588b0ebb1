const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // babel.config.js inlines API_URL, which Metro's cache key would otherwise ignore.
  cacheVersion: `API_URL=${process.env.API_URL}`,
  resolver: {blockList: [/[/\\]\.(venv|mypy_cache)[/\\]/]},
});
