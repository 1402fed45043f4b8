module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot run import(), by which the app loads its heavy libraries on first use.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
