const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

// Metro exits when a directory vanishes just before it is watched, as the temporary ones in Vite's cache do.
const IGNORED_DIRECTORIES = ['server', 'build', 'node_modules/.vite'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);
const blockList = [defaultConfig.resolver.blockList, ...IGNORED_DIRECTORIES.map(createDirectoryPattern)].flat();

// Adds the debug id that ties a crash report to its source map, and leaves out Sentry's browser-only packages.
module.exports = withSentryConfig(mergeConfig(defaultConfig, { resolver: { blockList } }));
