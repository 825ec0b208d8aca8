// Keeps files in the browser's Cache Storage, so that they survive a reload.
import { throwIfOffline } from './network';

const openCache = () => caches.open('files');
const buildCacheUrl = path => `${window.location.origin}/files/${path}`;
const readBlob = async uri => (await fetch(uri)).blob();

async function writeBlob(path, blob) {
    await (await openCache()).put(buildCacheUrl(path), new Response(blob));
}

export const files = {
    async deletePath(path) {
        const cache = await openCache();
        const requests = await cache.keys();
        const matches = requests.filter(({ url }) =>
            `${url}/`.startsWith(`${buildCacheUrl(path)}/`),
        );
        await Promise.all(matches.map(request => cache.delete(request)));
    },
    async findFileUri(path) {
        const response = await (await openCache()).match(buildCacheUrl(path));
        return response ? URL.createObjectURL(await response.blob()) : null;
    },
    getFileSize: async uri => (await readBlob(uri)).size,
    copyFile: async (sourceUri, path) => writeBlob(path, await readBlob(sourceUri)),
    async downloadFile({ url, headers, path }) {
        throwIfOffline();
        const response = await fetch(url, { headers });
        if (response.status === 200) {
            await writeBlob(path, await response.blob());
        }
        return response.status;
    },
    createFormPart: async ({ uri, name, type }) => new File([await readBlob(uri)], name, { type }),
};
