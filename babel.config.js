module.exports = (api) => {
  const isTest = api.env('test');
  // Metro's inlineRequires evaluates a module on first use. Jest gets the same order through lazy imports.
  const lazyImports = { test: './src', presets: [['babel-preset-expo', { lazyImports: () => true }]] };
  return { presets: ['babel-preset-expo'], overrides: isTest ? [lazyImports] : [] };
};
