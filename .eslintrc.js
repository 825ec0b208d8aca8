// Packages that need a device or a vendor. Shared code receives them as adapters.
const NATIVE_PACKAGES = [
    '@invertase/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@react-native-google-signin/*',
    '@react-native-kakao/*',
    '@react-native-seoul/*',
    'react-native-blob-util',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-maps',
    'react-native-permissions',
    'react-native-share',
    'react-native-webview',
];

module.exports = {
    root: true,
    extends: '@react-native',
    env: { es2022: true },
    ignorePatterns: ['/build/', '/server/', '/src/services/generated/'],
    rules: {
        curly: 'error',
        'no-console': 'error',
        'no-undef': 'error',
        'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
    },
    overrides: [
        {
            files: ['src/**'],
            excludedFiles: ['src/adapters/**', '**/__tests__/**'],
            rules: {
                'no-restricted-imports': [
                    'error',
                    { patterns: [...NATIVE_PACKAGES, '**/adapters/*', '**/dev/*'] },
                ],
            },
        },
        { files: ['dev/preview/**', 'e2e/**'], env: { browser: true, node: true } },
        { files: ['jest.setup.js', '**/__tests__/**'], env: { jest: true, node: true } },
        {
            files: ['*.mjs'],
            env: { node: true },
            parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
            rules: { 'no-console': 'off' },
        },
    ],
};
