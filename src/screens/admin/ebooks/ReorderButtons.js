import { useTranslation } from 'react-i18next';
import { HStack, IconButton } from '../../../components/ui';

/** Moves items[index] by one position. onChange receives the reordered list. */
export function ReorderButtons({ items, index, onChange }) {
    const { t } = useTranslation('admin');
    const { title } = items[index];

    function swapWith(otherIndex) {
        const reordered = [...items];
        [reordered[index], reordered[otherIndex]] = [items[otherIndex], items[index]];
        return onChange(reordered);
    }

    return (
        <HStack>
            <IconButton
                icon="arrow-up"
                size={20}
                label={t('curation.moveUp', { title })}
                isDisabled={index === 0}
                onPress={() => swapWith(index - 1)}
            />
            <IconButton
                icon="arrow-down"
                size={20}
                label={t('curation.moveDown', { title })}
                isDisabled={index === items.length - 1}
                onPress={() => swapWith(index + 1)}
            />
        </HStack>
    );
}
