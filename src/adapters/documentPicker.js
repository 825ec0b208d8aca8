import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { nanoid } from 'nanoid';

const TYPES_BY_KIND = { resume: [types.pdf], table: [types.csv, types.xlsx].flat() };

export const documentPicker = {
    /** Resolves to a local copy {uri, name, type} of the chosen file, or to null on cancellation. */
    async pickDocument(kind) {
        try {
            const [picked] = await pick({ type: TYPES_BY_KIND[kind] });
            const [copy] = await keepLocalCopy({
                files: [{ uri: picked.uri, fileName: nanoid() }],
                destination: 'cachesDirectory',
            });
            if (copy.status !== 'success') {
                throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
            }
            return { uri: copy.localUri, name: picked.name, type: picked.type };
        } catch (error) {
            if (error.code === errorCodes.OPERATION_CANCELED) {
                return null;
            }
            throw error;
        }
    },
};
