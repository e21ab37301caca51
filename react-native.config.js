module.exports = {
  dependencies: {
    // The only watch app is for Apple Watch.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
