// Bundles render-stickers.js for Node, with the preview's renderer.
import { defineConfig } from 'vite';
import createPreviewConfig from '../../vite.config.mjs';

export default defineConfig(environment => {
    const { plugins, define, resolve, logLevel, build } = createPreviewConfig(environment);
    return {
        plugins,
        define,
        resolve,
        logLevel,
        ssr: { noExternal: true },
        build: {
            ssr: 'scripts/sticker-font/render-stickers.js',
            outDir: 'build/sticker-font',
            rolldownOptions: { moduleTypes: build.rolldownOptions.moduleTypes },
        },
    };
});
