import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RegionSheet } from '../../../components/regions/RegionSheet';
import {
    ActionButton,
    BottomSheet,
    ChipGroup,
    FilterChip,
    HorizontalScroller,
    ToggleChip,
} from '../../../components/ui';
import { useEnumOptions } from '../../../hooks/useEnumOptions';
import { useRegions } from '../../../hooks/useRegions';
import { useSkills } from '../../../hooks/useSkills';

function RegionFilter({ label, value, onChange }) {
    const { getRegionName } = useRegions();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <ToggleChip
                label={value ? getRegionName(value) : label}
                trailingIcon="chevron-down"
                isSelected={Boolean(value)}
                onPress={() => setIsOpen(true)}
            />
            <RegionSheet
                isOpen={isOpen}
                isFilter
                value={value}
                onChange={onChange}
                onClose={() => setIsOpen(false)}
            />
        </>
    );
}

function BenefitsFilter({ label, value = [], onChange }) {
    const { t } = useTranslation('career');
    const { listSkillOptions } = useSkills();
    const [isOpen, setIsOpen] = useState(false);
    const closeSheet = () => setIsOpen(false);
    return (
        <>
            <ToggleChip
                label={value.length > 0 ? `${label} ${value.length}` : label}
                trailingIcon="chevron-down"
                isSelected={value.length > 0}
                onPress={() => setIsOpen(true)}
            />
            <BottomSheet
                isOpen={isOpen}
                title={label}
                description={t('filters.benefitsDescription')}
                footer={<ActionButton label={t('filters.showJobs')} onPress={closeSheet} />}
                onClose={closeSheet}
            >
                <ChipGroup
                    options={listSkillOptions('benefit')}
                    value={value}
                    onChange={ids => onChange(ids.length > 0 ? ids : undefined)}
                />
            </BottomSheet>
        </>
    );
}

/** filters holds query parameters of listPostings; an unset filter is undefined. */
export function JobFilters({ filters, onChange }) {
    const { t } = useTranslation('career');
    const bindFilter = name => ({
        label: t(`filters.${name}`),
        value: filters[name],
        onChange: value => onChange({ ...filters, [name]: value }),
    });
    return (
        <HorizontalScroller>
            <RegionFilter {...bindFilter('region')} />
            <FilterChip options={useEnumOptions('JobType')} {...bindFilter('jobType')} />
            <FilterChip options={useEnumOptions('PayType')} {...bindFilter('payType')} />
            <FilterChip options={useEnumOptions('Occupation')} {...bindFilter('occupation')} />
            <BenefitsFilter {...bindFilter('benefits')} />
        </HorizontalScroller>
    );
}
