module.exports = {
  presets: ['babel-preset-expo'],
  // Metro handles `import()` itself; Jest runs it only as `require`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
