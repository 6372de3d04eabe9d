module.exports = (api) => {
  const plugins = [require.resolve('./scripts/inlineIcons.cjs')];
  // Jest runs CommonJS, where `import()` has to become `require`.
  if (api.env('test')) plugins.push('@babel/plugin-transform-dynamic-import');
  return { presets: ['babel-preset-expo'], plugins };
};
