import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAdapters } from '../../../../hooks/useAdapters';
import { useServices } from '../../../../hooks/useServices';
import { ApiError } from '../../../../services/apiError';
import { failFill, startFill } from '../../../../store/resumeFill';
import { logError } from '../../../../utils/logger';

const MAX_PDF_BYTES = 10 * 1024 * 1024;
// Other files, renamed ones included, are refused by the server's check of the %PDF- header.
const WORD_PROCESSOR_FILE_NAME = /\.(hwpx?|docx?)$/i;

async function validateFile(file, files) {
    if (WORD_PROCESSOR_FILE_NAME.test(file.name)) {
        throw new ApiError({ code: 'not_pdf' });
    }
    // The local copy is measured because a cloud provider can report no size.
    if ((await files.getFileSize(file.uri)) > MAX_PDF_BYTES) {
        throw new ApiError({ code: 'pdf_too_large' });
    }
}

/**
 * Uploads file, a result of pickDocument, and starts its parse job. Unmounting cancels both.
 * Returns the progress from 0 to 1, or null when there is nothing left to upload.
 */
export function usePdfUpload(file) {
    const dispatch = useDispatch();
    const { documentPicker, files } = useAdapters();
    const { media } = useServices();
    const [progress, setProgress] = useState(0);
    const [settledFile, setSettledFile] = useState(null);

    useEffect(() => {
        if (!file) {
            return undefined;
        }
        const abortController = new AbortController();
        const { signal } = abortController;

        async function uploadFile() {
            try {
                await validateFile(file, files);
                const pdf = { uri: file.uri, name: 'resume.pdf', type: 'application/pdf' };
                const fileKey = await media.uploadMedia(pdf, 'resume', {
                    signal,
                    onUploadProgress: event => setProgress(event.progress ?? 0),
                });
                await dispatch(startFill({ fileKey }, signal));
            } catch (error) {
                if (!signal.aborted) {
                    dispatch(failFill('pdf', error.code));
                }
            }
            setSettledFile(file);
            await documentPicker.deleteCopy(file);
        }

        setProgress(0);
        uploadFile().catch(error => logError('Deleting the picked copy failed', error));
        return () => abortController.abort();
    }, [dispatch, documentPicker, file, files, media]);

    return file && file !== settledFile ? progress : null;
}
