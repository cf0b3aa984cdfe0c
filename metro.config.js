const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

/** Vite renames temporary directories here, and Metro's watcher exits if one disappears during its scan. */
const VITE_CACHE_PATTERN = /\/node_modules\/\.vite/;

const defaultConfig = getDefaultConfig(__dirname);
const config = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [defaultConfig.resolver.blockList, VITE_CACHE_PATTERN],
  },
});

module.exports = withSentryConfig(config, {
  enableSourceContextInDevelopment: false,
  includeWebFeedback: false,
  includeWebReplay: false,
  optionsFile: false,
});
