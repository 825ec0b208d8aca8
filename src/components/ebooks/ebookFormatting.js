import { i18n } from '../../i18n';
import { joinDetails } from '../../utils/formatting';

/** Formats a line such as "Free · English". */
export function formatAccess({ isFree, language }) {
    return joinDetails(
        i18n.t(isFree ? 'ebooks:free' : 'ebooks:paid'),
        i18n.t(`ebooks:EbookLanguage.${language}`),
    );
}

/** Formats publisher and year. An organisation that is also the author is not named again. */
export function formatImprint({ author, publisher, year }) {
    return joinDetails(!publisher.includes(author) && publisher, year);
}
