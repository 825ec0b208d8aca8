import { useTranslation } from 'react-i18next';
import { useAdapters } from './useAdapters';

/** Opens and shares the web pages that the server serves without sign-in. */
export function usePublicPages() {
    const { config, links, share } = useAdapters();
    const { i18n } = useTranslation();
    return {
        /** pageName is 'terms' or 'privacy'. */
        openLegalPage: pageName =>
            links.openUrl(`${config.apiUrl}/legal/${pageName}?language=${i18n.language}`),
        /** appPath, such as `postings/<id>`, opens that screen in the recipient's app. */
        shareAppLink: (text, appPath) =>
            share.shareText(`${text}\n${config.apiUrl}/open/${appPath}`),
    };
}
