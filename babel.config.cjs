module.exports = (api) => {
  const underJest = api.caller((caller) => caller?.bundler === 'jest');

  return {
    presets: ['babel-preset-expo'],
    // Metro turns import() into a chunk. Jest needs it as a require.
    plugins: underJest ? ['@babel/plugin-transform-dynamic-import'] : [],
  };
};
