module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {root: ['./src']}],
    // The worklets plugin must be listed last.
    'react-native-worklets/plugin',
  ],
};
