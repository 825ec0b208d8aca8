import { IconCircle } from '../notifications/IconCircle';
import { Monogram } from '../ui';

/** author is null for a deleted account. */
export function AuthorAvatar({ author, size = 40 }) {
    return author ? (
        <Monogram name={author.nickname} size={size} isRound />
    ) : (
        <IconCircle icon="account-outline" size={size} />
    );
}
