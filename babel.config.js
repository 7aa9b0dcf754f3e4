const {version: runtimeVersion} = require('@babel/runtime/package.json');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // React Compiler must run first, on the source as it was written.
  plugins: ['babel-plugin-react-compiler', 'react-native-worklets/plugin'],
  env: {
    production: {
      // Both shorten the output. They hold while no code enumerates a module's exports
      // or relies on the TypeError from calling a class without `new`.
      assumptions: {enumerableModuleMeta: true, noClassCalls: true},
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
