module.exports = {
  // The preset adds the worklets plugin that reanimated needs.
  presets: ['babel-preset-expo'],
  plugins: ['./scripts/babelInlineIcons.cjs'],
};
