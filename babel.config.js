const path = require('path');

const projectDirectories = ['src', 'dev', 'test'].map(name => path.join(__dirname, name));

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: { '@': './src' } }],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
  ],
  overrides: [
    // NativeWind's JSX runtime is for project code only. Its preset includes the worklets plugin.
    { include: projectDirectories, presets: ['nativewind/babel'] },
    { exclude: projectDirectories, plugins: ['react-native-worklets/plugin'] },
  ],
};
