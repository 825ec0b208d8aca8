import { IconTile } from '../app/IconTile';
import { Monogram } from '../ui';

/** author is null for a deleted account. */
export function AuthorAvatar({ author, size = 40 }) {
    return author ? (
        <Monogram name={author.nickname} size={size} isRound />
    ) : (
        <IconTile icon="account-outline" size={size} />
    );
}
