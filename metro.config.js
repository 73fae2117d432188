const {getDefaultConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  // NativeWind defaults to 14, but Tailwind's spacing scale assumes 16.
  inlineRem: 16,
});
