const ES_MODULE_PACKAGES = [
    '@native-html',
    '@react-native',
    '@react-navigation',
    '@reduxjs',
    '@shopify/flash-list',
    'character-entities',
    'immer',
    'kdbush',
    'nanoid',
    'react-native',
    'react-redux',
    'stringify-entities',
    'supercluster',
];

// A zone with daylight saving time, far from KST, exposes any use of the device's calendar.
process.env.TZ ??= 'America/Los_Angeles';

module.exports = {
    testTimeout: 120000,
    projects: ['ios', 'android'].map(platform => ({
        displayName: platform,
        preset: '@react-native/jest-preset',
        haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
        resolver: 'react-native-reanimated/jest/resolver',
        roots: ['<rootDir>/src', '<rootDir>/dev'],
        testMatch: ['**/__tests__/**/*.test.js'],
        setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
        transform: { '\\.mjs$': 'babel-jest' },
        transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    })),
};
