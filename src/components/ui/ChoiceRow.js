import { AppIcon } from './AppIcon';
import { ListRow } from './ListRow';

const ICONS_BY_ROLE = {
    radio: { checked: 'check-circle', unchecked: 'circle-outline' },
    checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
};

/** A ListRow with role="radio" or role="checkbox". */
export function ChoiceRow({ role = 'radio', isChecked, ...rowProps }) {
    const icons = ICONS_BY_ROLE[role];
    const indicator = isChecked ? (
        <AppIcon name={icons.checked} size={24} color="brand" />
    ) : (
        <AppIcon name={icons.unchecked} size={24} color="inputBorder" />
    );
    return (
        <ListRow
            role={role}
            aria-checked={isChecked}
            hasChevron={false}
            trailing={indicator}
            {...rowProps}
        />
    );
}
