// The source, which is what Metro bundles for phones. In the compiled copy, Babel cannot find the worklets.
module.exports = jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable');
