module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Bundles only the Paper components that the app imports.
    production: { plugins: ['react-native-paper/babel'] },
    // Metro handles `import()` itself; Jest runs it only as `require`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
