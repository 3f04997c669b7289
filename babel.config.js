const { devDependencies } = require('./package.json');

module.exports = {
  // Without the runtime's version, Babel copies every helper newer than 7.0 into each file that needs it.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: devDependencies['@babel/runtime'] }]],
  // zod needs export-namespace-from. The worklets plugin must be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
