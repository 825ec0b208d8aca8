module.exports = {
    presets: ['module:@react-native/babel-preset'],
    // htmlparser2, a dependency of @native-html/render, needs the first plugin.
    plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
