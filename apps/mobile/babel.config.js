module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      test: (file) => /[\\/]src[\\/]strings[\\/]/.test(file),
      plugins: ['@lingui/babel-plugin-lingui-macro'],
    },
    {
      // Jest has no `import()`, by which a catalogue is loaded.
      test: (file) => /[\\/]languages\.ts$/.test(file),
      env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
    },
  ],
};
