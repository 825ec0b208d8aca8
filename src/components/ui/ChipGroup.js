import { toggleItem } from '../../utils/collections';
import { HorizontalScroller } from './HorizontalScroller';
import { HStack } from './Stack';
import { ToggleChip } from './ToggleChip';

/** options is a list of {value, label}. An array value allows several choices. */
export function ChipGroup({ options, value, isScrollable = false, onChange }) {
    const isMultiple = Array.isArray(value);
    const chips = options.map(option => (
        <ToggleChip
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            isSelected={isMultiple ? value.includes(option.value) : value === option.value}
            onPress={() => onChange(isMultiple ? toggleItem(value, option.value) : option.value)}
        />
    ));
    if (isScrollable) {
        return <HorizontalScroller>{chips}</HorizontalScroller>;
    }
    return (
        <HStack gap="sm" isWrapping>
            {chips}
        </HStack>
    );
}
