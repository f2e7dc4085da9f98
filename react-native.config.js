module.exports = {
  dependencies: {
    // The library's build phase fails without GoogleService-Info.plist. ios/configure-build.sh replaces it.
    '@react-native-firebase/crashlytics': {platforms: {ios: {scriptPhases: []}}},
  },
};
