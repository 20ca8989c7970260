module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest cannot run `import()` by itself.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
