// An entry's photos. A picked photo is a file in the documents directory with a local key, which
// is replaced by a media key when its entry is sent.
import { nanoid } from 'nanoid';
import { logError } from '../../utils/logger';
import { convertStorageErrors } from './journalStorage';

const LOCAL_KEY_PREFIX = 'local-';
const MAX_PHOTO_BYTES = 2 * 1024 * 1024;
const REFUSAL_STATUSES = [413, 422];

/** The photo can never be uploaded, so a retry is pointless. */
export class InvalidPhotoError extends Error {
    name = 'InvalidPhotoError';

    constructor(code) {
        super(`The photo is invalid with code=${code}`);
        this.code = code;
    }
}

const isLocalKey = key => key.startsWith(LOCAL_KEY_PREFIX);
const listLocalKeys = content => content?.photoKeys?.filter(isLocalKey) ?? [];

export function createPhotoStore({ files, media, uploadTable, userId }) {
    const getPath = localKey => `documents/${userId}/journal/${localKey}.jpg`;
    const findMediaKey = async key => (isLocalKey(key) ? uploadTable.readValue(key) : key);

    async function uploadPhoto(localKey) {
        const uri = await files.findFileUri(getPath(localKey));
        if (!uri) {
            throw new InvalidPhotoError('unknown_photo');
        }
        // The server detects the format from the content.
        const file = { uri, name: 'photo.jpg', type: 'image/jpeg' };
        const mediaKey = await media.uploadMedia(file, 'photo').catch(error => {
            throw REFUSAL_STATUSES.includes(error.status)
                ? new InvalidPhotoError(error.code)
                : error;
        });
        await media
            .cacheImage(mediaKey, uri)
            .catch(error => logError('Caching a photo failed', error));
        await uploadTable.writeValues([[localKey, mediaKey]]);
    }

    return {
        /** Copies a picked file out of the temporary directory and resolves to its local key. */
        async importPhoto(uri) {
            if ((await files.getFileSize(uri)) > MAX_PHOTO_BYTES) {
                throw new InvalidPhotoError('photo_not_compressible');
            }
            const localKey = LOCAL_KEY_PREFIX + nanoid();
            await convertStorageErrors(() => files.copyFile(uri, getPath(localKey)));
            return localKey;
        },

        /** Deletes the files of the local keys among keys. A failure is only logged. */
        async deletePhotoFiles(keys) {
            for (const localKey of keys.filter(isLocalKey)) {
                await files
                    .deletePath(getPath(localKey))
                    .catch(error => logError('Deleting a photo failed', error));
            }
        },

        /** Resolves to a local URI for a local key or a media key. */
        async getImageUri(key, size) {
            const localUri = isLocalKey(key) && (await files.findFileUri(getPath(key)));
            if (localUri) {
                return localUri;
            }
            const mediaKey = await findMediaKey(key);
            if (!mediaKey) {
                throw new InvalidPhotoError('unknown_photo');
            }
            return media.getImageUri(mediaKey, size);
        },

        async hasPendingUploads(content) {
            return (await Promise.all(listLocalKeys(content).map(findMediaKey))).includes(null);
        },

        async uploadPhotos(content) {
            for (const localKey of listLocalKeys(content)) {
                if (!(await findMediaKey(localKey))) {
                    await uploadPhoto(localKey);
                }
            }
        },

        /** Makes the next attempt upload the photos of content that are still on the device. */
        async resetUploads(content) {
            for (const localKey of listLocalKeys(content)) {
                if (await files.findFileUri(getPath(localKey))) {
                    await uploadTable.deleteValues([localKey]);
                }
            }
        },

        /** Resolves to content with media keys instead of local keys. */
        async replaceLocalKeys(content) {
            if (listLocalKeys(content).length === 0) {
                return content;
            }
            const mediaKeys = await Promise.all(content.photoKeys.map(findMediaKey));
            return { ...content, photoKeys: mediaKeys.filter(Boolean) };
        },
    };
}
