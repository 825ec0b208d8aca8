import { i18n } from '../../i18n';

/** @param {import('../../services/generated/types').CommunityAuthor | null} author */
export function formatNickname(author) {
    return author?.nickname ?? i18n.t('together:deletedUser');
}

export function formatOccupation(author) {
    return author?.occupation ? i18n.t(`Occupation.${author.occupation}`) : undefined;
}
