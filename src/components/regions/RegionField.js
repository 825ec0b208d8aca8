import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRegions } from '../../hooks/useRegions';
import { PickerField } from '../ui';
import { RegionSheet } from './RegionSheet';

/** A form field whose value is a district code. */
export function RegionField({ value, onChange, ...fieldProps }) {
    const { t } = useTranslation();
    const { getFullRegionName } = useRegions();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <PickerField
            text={value && getFullRegionName(value)}
            placeholder={t('regions.placeholder')}
            icon="magnify"
            onPress={() => setIsOpen(true)}
            {...fieldProps}
        >
            <RegionSheet
                isOpen={isOpen}
                value={value}
                onChange={onChange}
                onClose={() => setIsOpen(false)}
            />
        </PickerField>
    );
}
