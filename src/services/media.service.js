// Uploads files, and downloads media into a per-account cache because Image drops auth headers.
import { ApiError, OFFLINE_CODE } from './apiError';

const UPLOAD_TIMEOUT_MS = 120000;

export function createMediaService({ adapters, session, userId, http }) {
    const { config, files } = adapters;
    const pendingLookups = new Map();
    const getImagePath = (key, size) => `cache/${userId}/media/${key}-${size}.jpg`;

    /**
     * Posts file ({uri, name, type}) and fields as multipart form data to url.
     * options are axios options, such as signal and onUploadProgress.
     */
    async function postFile(url, file, fields = {}, options = {}) {
        const form = new FormData();
        Object.entries(fields).forEach(([name, value]) => form.append(name, value));
        form.append('file', await files.createFormPart(file));
        return http.sendRequest({
            method: 'POST',
            url,
            data: form,
            headers: { 'Content-Type': 'multipart/form-data' },
            timeout: UPLOAD_TIMEOUT_MS,
            ...options,
        });
    }

    async function downloadFile(url, path, headers) {
        const status = await files.downloadFile({ url, path, headers }).catch(() => {
            throw new ApiError({ code: OFFLINE_CODE });
        });
        if (status !== 200) {
            throw new ApiError({ status, code: status === 401 ? 'unauthenticated' : 'unknown' });
        }
    }

    async function downloadAsUser(url, path) {
        await session.runAuthorized(userId, headers => downloadFile(url, path, headers));
        return files.findFileUri(path);
    }

    async function findOrDownloadFile(url, path) {
        return (await files.findFileUri(path)) ?? downloadAsUser(url, path);
    }

    return {
        postFile,
        /** Resolves to the media key. */
        async uploadMedia(file, purpose, options) {
            return (await postFile('/media', file, { purpose }, options)).key;
        },
        /** Downloads apiPath anew, as a file named fileName, and resolves to its local URI. */
        downloadToCache: (apiPath, fileName) =>
            downloadAsUser(config.apiUrl + apiPath, `cache/${userId}/downloads/${fileName}`),
        /** Caches the local file that was uploaded as key, so that it needs no download. */
        cacheImage: (key, uri) => files.copyFile(uri, getImagePath(key, 'original')),
        /** Resolves to a local URI of the image. size is 'original' or 'thumbnail'. */
        getImageUri(key, size) {
            const path = getImagePath(key, size);
            if (!pendingLookups.has(path)) {
                const lookup = findOrDownloadFile(
                    `${config.apiUrl}/media/${key}?size=${size}`,
                    path,
                );
                pendingLookups.set(
                    path,
                    lookup.finally(() => pendingLookups.delete(path)),
                );
            }
            return pendingLookups.get(path);
        },
    };
}
