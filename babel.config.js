module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS and cannot evaluate import().
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
