import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui';
import { useBookmark } from './useBookmark';

export function BookmarkButton({ postingId, size, style }) {
    const { t } = useTranslation('career');
    const [isSaved, toggleSaved] = useBookmark(postingId);
    return (
        <IconButton
            icon={isSaved ? 'bookmark' : 'bookmark-outline'}
            color={isSaved ? 'brand' : 'foregroundSecondary'}
            label={t(isSaved ? 'saved.remove' : 'saved.add')}
            size={size}
            style={style}
            onPress={toggleSaved}
        />
    );
}
