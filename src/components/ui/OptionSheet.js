import { BottomSheet } from './BottomSheet';
import { ChoiceRow } from './ChoiceRow';
import { ListSection } from './ListSection';

/** Chooses one of options, a list of {value, label, description?}, and closes. */
export function OptionSheet({ options, value, onChange, onClose, ...sheetProps }) {
    function selectOption(option) {
        onClose();
        onChange(option.value);
    }

    return (
        <BottomSheet onClose={onClose} {...sheetProps}>
            <ListSection>
                {options.map(option => (
                    <ChoiceRow
                        key={String(option.value)}
                        title={option.label}
                        description={option.description}
                        isChecked={option.value === value}
                        onPress={() => selectOption(option)}
                    />
                ))}
            </ListSection>
        </BottomSheet>
    );
}
