import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { nanoid } from 'nanoid';
import { Platform } from 'react-native';
import { files } from './files';

const TYPES_BY_KIND = {
    // HWP has no registered type. It must be selectable, so that the app can explain how to convert it.
    resume: [Platform.select({ android: 'application/*', ios: 'public.data' })],
    // Android providers report a CSV file as any of these.
    table: [types.csv, types.plainText, types.xls, types.xlsx].flat(),
};

async function pickLocalCopy(kind) {
    const [picked] = await pick({ type: TYPES_BY_KIND[kind] });
    // A content:// URI is not a path, and keepLocalCopy resolves even when it fails.
    const [copy] = await keepLocalCopy({
        files: [{ uri: picked.uri, fileName: nanoid() }],
        destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
        throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    return {
        uri: copy.localUri,
        name: picked.name ?? 'document',
        type: picked.type ?? 'application/octet-stream',
    };
}

export const documentPicker = {
    /**
     * Resolves to a local copy {uri, name, type} of the chosen file, or to null on cancellation.
     * kind is 'resume' or 'table'. A failure has the code file_unavailable.
     */
    async pickDocument(kind) {
        try {
            return await pickLocalCopy(kind);
        } catch (error) {
            if (error.code === errorCodes.OPERATION_CANCELED) {
                return null;
            }
            throw Object.assign(new Error(error.message), { code: 'file_unavailable' });
        }
    },

    /** Deletes a result of pickDocument. Each copy has its own directory in the cache root. */
    deleteCopy: ({ uri }) => files.deletePath(`cache/${uri.split('/').at(-2)}`),
};
