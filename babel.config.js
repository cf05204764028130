module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Memoizes components and hooks. It must be first.
    'babel-plugin-react-compiler',
    // It must be last.
    'react-native-worklets/plugin',
  ],
};
