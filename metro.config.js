const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this variable, so a cached transform is valid for only one value of it.
  cacheVersion: `server:${process.env.PLATEBOOK_SERVER_URL}`,
});

module.exports = withNativeWind(config, {
  input: './global.css',
  // NativeWind defaults to 14, but Tailwind's spacing scale assumes 16.
  inlineRem: 16,
});
