// Builds the browser preview. The .web.* extensions select files inside libraries only.
import path from 'node:path';
import { defineConfig } from 'vite';
import { getPorts } from './scripts/ports.js';
import { reactNativeSource } from './scripts/vite-react-native-plugin.mjs';

const extensions = [
    '.web.mjs',
    '.web.js',
    '.web.ts',
    '.web.tsx',
    '.mjs',
    '.js',
    '.ts',
    '.tsx',
    '.json',
];
const moduleTypes = { '.js': 'jsx' };

function buildProxyRoute(prefix, port) {
    const rewrite = url => url.slice(prefix.length);
    return { [`${prefix}/`]: { target: `http://127.0.0.1:${port}`, ws: true, rewrite } };
}

const ports = getPorts();
const server = {
    host: '127.0.0.1',
    port: ports.preview,
    strictPort: true,
    proxy: {
        ...buildProxyRoute('/api', ports.api),
        ...buildProxyRoute('/providers', ports.providers),
    },
};

export default defineConfig(({ mode }) => ({
    root: 'dev/preview',
    logLevel: 'error',
    plugins: [reactNativeSource],
    define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    optimizeDeps: {
        rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [reactNativeSource] },
    },
    build: {
        outDir: '../../build/preview',
        emptyOutDir: true,
        minify: false,
        reportCompressedSize: false,
        rolldownOptions: { moduleTypes, input: path.resolve('dev/preview/app.html') },
    },
    server: { ...server, warmup: { clientFiles: ['./main.js'] } },
    // Compressing the bundle for each loopback request would slow the tests down.
    preview: { ...server, headers: { 'Content-Encoding': 'identity' } },
}));
