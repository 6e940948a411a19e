module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      test: (file) => /[\\/]src[\\/]strings[\\/]/.test(file),
      plugins: ['@lingui/babel-plugin-lingui-macro'],
    },
  ],
};
