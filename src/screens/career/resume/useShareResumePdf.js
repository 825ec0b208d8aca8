import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../hooks/useAdapters';
import { useServices } from '../../../hooks/useServices';
import { ApiError } from '../../../services/apiError';

const UNSAFE_FILE_NAME_CHARACTERS = /[^A-Za-z0-9가-힣]+/g;
// A download yields a status but no error body. Each of these statuses has one cause on this route.
const ERROR_CODES_BY_STATUS = {
    409: 'resume_incomplete',
    413: 'resume_too_long',
    422: 'unsupported_characters',
    429: 'rate_limited',
};

/** Returns the action that downloads the saved résumé as a PDF and opens the share sheet. */
export function useShareResumePdf(savedResume) {
    const { t, i18n } = useTranslation('resume');
    const { share } = useAdapters();
    const { media } = useServices();

    return async function shareResumePdf() {
        const title = `${t('preview.fileName')} ${savedResume.name}`;
        const fileName = `${title.replace(UNSAFE_FILE_NAME_CHARACTERS, '_')}.pdf`;
        const uri = await media
            .downloadToCache(`/resume/pdf?language=${i18n.language}`, fileName)
            .catch(({ status, code }) => {
                throw new ApiError({ status, code: ERROR_CODES_BY_STATUS[status] ?? code });
            });
        await share.shareFile({ uri, type: 'application/pdf' });
    };
}
