module.exports = {
  // `npx react-native-asset` links these directories into both native projects.
  assets: ['./assets/fonts'],
};
