import { i18n } from '../../i18n';
import { joinDetails } from '../../utils/formatting';

/** Formats a line such as "Free · English". */
export function formatAccess({ isFree, language }) {
    return joinDetails(
        i18n.t(isFree ? 'ebooks:free' : 'ebooks:paid'),
        i18n.t(`ebooks:EbookLanguage.${language}`),
    );
}

/** Formats author, publisher and year, and names an organisation that is both only once. */
export function formatImprint({ author, publisher, year }) {
    return publisher.includes(author)
        ? joinDetails(author, year)
        : `${author}\n${joinDetails(publisher, year)}`;
}
