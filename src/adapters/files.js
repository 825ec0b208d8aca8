// Local files. A path starts with `documents/` or `cache/` and stays valid across app updates;
// a URI is absolute and must not be persisted, because the iOS container moves.
import BlobUtil from 'react-native-blob-util';

const DOWNLOAD_TIMEOUT_MS = 60000;
const { fs } = BlobUtil;

function resolvePath(path) {
    const [rootName, ...segments] = path.split('/');
    const rootDirectory = rootName === 'documents' ? fs.dirs.DocumentDir : fs.dirs.CacheDir;
    return [rootDirectory, ...segments].join('/');
}

function convertUriToPath(uri) {
    return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

async function createParentDirectory(absolutePath) {
    const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
    try {
        await fs.mkdir(directory);
    } catch (error) {
        if (!(await fs.isDir(directory))) {
            throw error;
        }
    }
}

async function deletePath(path) {
    if (await fs.exists(resolvePath(path))) {
        await fs.unlink(resolvePath(path));
    }
}

export const files = {
    /** Deletes a file or a directory tree, if it exists. */
    deletePath,

    /** Resolves to the file's URI, or to null if it does not exist. */
    async findFileUri(path) {
        const absolutePath = resolvePath(path);
        return (await fs.exists(absolutePath)) ? encodeURI(`file://${absolutePath}`) : null;
    },

    async getFileSize(uri) {
        return Number((await fs.stat(convertUriToPath(uri))).size);
    },

    async copyFile(sourceUri, path) {
        await createParentDirectory(resolvePath(path));
        await fs.cp(convertUriToPath(sourceUri), resolvePath(path));
    },

    /** Resolves to the HTTP status. path is written only by a complete 200 response. */
    async downloadFile({ url, headers, path }) {
        const temporaryPath = `${resolvePath(path)}.part`;
        await createParentDirectory(temporaryPath);
        const client = BlobUtil.config({ path: temporaryPath, timeout: DOWNLOAD_TIMEOUT_MS });
        const { status } = (await client.fetch('GET', url, headers)).info();
        if (status === 200) {
            await deletePath(path);
            await fs.mv(temporaryPath, resolvePath(path));
        } else {
            await deletePath(`${path}.part`);
        }
        return status;
    },

    /** Resolves to the value that FormData accepts for a file. */
    createFormPart: async ({ uri, name, type }) => ({ uri, name, type }),
};
