// Lets Vite load React Native source: JSX in .js files, and Reanimated worklets.
import { hash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import { transformWithOxc } from 'vite';

const WORKLET_LIBRARY =
    /node_modules\/react-native-(reanimated|worklets|gesture-handler|keyboard-controller|actions-sheet)\/.*\.js$/;
const APP_SOURCE = /^(?!\0|.*\/node_modules\/).*\.js$/;
const WORKLET_CODE = /worklet|react-native-(reanimated|gesture-handler)/;
const CACHE_DIRECTORY = 'node_modules/.cache/worklets';

/** Babel accounts for most of the build time, so its output is cached by input. */
async function compileWorklets(code, filename) {
    const cachePath = path.join(CACHE_DIRECTORY, hash('sha1', path.relative('.', filename) + code));
    if (!existsSync(cachePath)) {
        const result = await transformAsync(code, {
            filename,
            configFile: false,
            babelrc: false,
            plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
        });
        mkdirSync(CACHE_DIRECTORY, { recursive: true });
        writeFileSync(cachePath, result.code);
    }
    return readFileSync(cachePath, 'utf8');
}

export const reactNativeSource = {
    name: 'react-native-source',
    enforce: 'pre',
    transform: {
        filter: { id: [APP_SOURCE, WORKLET_LIBRARY] },
        async handler(source, id) {
            const { code, map } = await transformWithOxc(source, id, { lang: 'jsx' });
            return WORKLET_CODE.test(code) ? compileWorklets(code, id) : { code, map };
        },
    },
};
