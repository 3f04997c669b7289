const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const IGNORED_DIRECTORIES = ['server', 'build'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);
const blockList = [defaultConfig.resolver.blockList, ...IGNORED_DIRECTORIES.map(createDirectoryPattern)].flat();

// Adds the debug id that ties a crash report to its source map, and leaves out Sentry's browser-only packages.
module.exports = withSentryConfig(mergeConfig(defaultConfig, { resolver: { blockList } }));
