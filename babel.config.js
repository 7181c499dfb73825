module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites Paper imports to single modules, so the bundle holds only the components in use.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
