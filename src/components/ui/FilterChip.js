import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from './OptionSheet';
import { ToggleChip } from './ToggleChip';

/** A chip that opens a sheet of options. "All" sets value to undefined. */
export function FilterChip({ label, options, value, onChange }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const selectedOption = options.find(option => option.value === value);
    return (
        <>
            <ToggleChip
                label={selectedOption?.label ?? label}
                trailingIcon="chevron-down"
                isSelected={Boolean(selectedOption)}
                onPress={() => setIsOpen(true)}
            />
            <OptionSheet
                isOpen={isOpen}
                title={label}
                options={[{ value: undefined, label: t('all') }, ...options]}
                value={value}
                onChange={onChange}
                onClose={() => setIsOpen(false)}
            />
        </>
    );
}
