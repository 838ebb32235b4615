// The preset adds the worklets plugin that reanimated needs.
module.exports = {presets: ['babel-preset-expo']};
