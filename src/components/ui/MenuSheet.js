import { useAsyncAction } from '../../hooks/useAsyncAction';
import { BottomSheet } from './BottomSheet';
import { ListRow } from './ListRow';
import { ListSection } from './ListSection';

/** Offers items, a list of {label, description?, icon, tone?, onPress}, and closes on a choice. */
export function MenuSheet({ items, onClose, ...sheetProps }) {
    const [selectItem] = useAsyncAction(item => {
        onClose();
        return item.onPress();
    });

    return (
        <BottomSheet onClose={onClose} {...sheetProps}>
            <ListSection>
                {items.map(item => (
                    <ListRow
                        key={item.label}
                        title={item.label}
                        description={item.description}
                        icon={item.icon}
                        tone={item.tone}
                        hasChevron={false}
                        onPress={() => selectItem(item)}
                    />
                ))}
            </ListSection>
        </BottomSheet>
    );
}
