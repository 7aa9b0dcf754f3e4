const {version: runtimeVersion} = require('@babel/runtime/package.json');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  env: {
    production: {
      // Without the version, Babel copies each newer helper into every module that uses it.
      presets: [
        [
          'module:@react-native/babel-preset',
          {enableBabelRuntime: runtimeVersion},
        ],
      ],
    },
  },
};
