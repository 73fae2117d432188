const {mergeConfig} = require('@react-native/metro-config');
const appConfig = require('../../metro.config');

// A debug build always requests /index.bundle. This server answers with the dev entry point.
module.exports = mergeConfig(appConfig, {
  server: {
    rewriteRequestUrl: url =>
      url.replace('/index.bundle', '/dev/phone/main.bundle'),
  },
});
