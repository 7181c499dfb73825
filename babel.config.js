// Rewrites Paper imports to single modules, so only the components in use are loaded.
const PAPER_PLUGIN = 'react-native-paper/babel';

module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    production: { plugins: [PAPER_PLUGIN] },
    // lazyImports matches Metro's inlineRequires: a module is transformed and evaluated at its first use.
    test: { presets: [['babel-preset-expo', { lazyImports: () => true }]], plugins: [PAPER_PLUGIN] },
  },
};
