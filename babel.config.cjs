module.exports = {
  // The preset adds the worklets plugin that reanimated needs.
  presets: ['babel-preset-expo'],
  // Jest has no import(), by which screens are loaded.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
