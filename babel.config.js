module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    ['module-resolver', {alias: {'@': './src', '@contract': './contract'}}],
    [
      'transform-inline-environment-variables',
      {include: ['PLATEBOOK_SERVER_URL']},
    ],
  ],
};
