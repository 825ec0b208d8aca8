// Chooses a district by search, or by province and then district.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRegions } from '../../hooks/useRegions';
import { searchDistricts } from '../../utils/regionSearch';
import {
    ActionButton,
    AppText,
    BottomSheet,
    ChipField,
    ChoiceRow,
    ListSection,
    SearchInput,
} from '../ui';

const MAX_SEARCH_RESULTS = 30;

function SearchResults({ searchText, value, onSelect }) {
    const { t } = useTranslation();
    const { regions, getFullRegionName } = useRegions();
    const districts = searchDistricts(regions, searchText).slice(0, MAX_SEARCH_RESULTS);
    if (districts.length === 0) {
        return <AppText color="foregroundSecondary">{t('regions.noResults')}</AppText>;
    }
    return (
        <ListSection>
            {districts.map(({ code }) => (
                <ChoiceRow
                    key={code}
                    title={getFullRegionName(code)}
                    isChecked={code === value}
                    onPress={() => onSelect(code)}
                />
            ))}
        </ListSection>
    );
}

function ProvinceBrowser({ value, isFilter, onSelect }) {
    const { t } = useTranslation();
    const { regions, getRegionName } = useRegions();
    const listOptions = predicate =>
        Object.values(regions)
            .filter(predicate)
            .map(({ code }) => ({ value: code, label: getRegionName(code) }));
    const provinceOptions = listOptions(region => region.level === 'province');
    const [provinceCode, setProvinceCode] = useState(
        regions[value]?.provinceCode ?? provinceOptions[0].value,
    );
    const districtOptions = listOptions(
        region => region.level === 'district' && region.provinceCode === provinceCode,
    ).sort((first, second) => first.label.localeCompare(second.label));
    const wholeProvinceOption = {
        value: provinceCode,
        label: t('regions.wholeProvince', { province: getRegionName(provinceCode) }),
    };
    return (
        <>
            <ChipField
                label={t('regions.province')}
                options={provinceOptions}
                value={provinceCode}
                onChange={setProvinceCode}
            />
            <ChipField
                label={t('regions.district')}
                options={isFilter ? [wholeProvinceOption, ...districtOptions] : districtOptions}
                value={value}
                onChange={onSelect}
            />
        </>
    );
}

/** With isFilter, a whole province or no region (undefined) can be chosen too. */
export function RegionSheet({ isOpen, value, isFilter = false, onChange, onClose }) {
    const { t } = useTranslation();
    const [searchText, setSearchText] = useState('');

    function closeSheet() {
        setSearchText('');
        onClose();
    }

    function selectRegion(code) {
        closeSheet();
        onChange(code);
    }

    const clearButton = isFilter && value && (
        <ActionButton
            label={t('regions.all')}
            variant="tinted"
            tone="neutral"
            onPress={() => selectRegion(undefined)}
        />
    );
    return (
        <BottomSheet
            isOpen={isOpen}
            isFullHeight
            title={t('regions.title')}
            header={
                <SearchInput
                    placeholder={t('regions.search')}
                    debounceMs={0}
                    onSearch={setSearchText}
                />
            }
            footer={clearButton}
            onClose={closeSheet}
        >
            {searchText ? (
                <SearchResults searchText={searchText} value={value} onSelect={selectRegion} />
            ) : (
                <ProvinceBrowser value={value} isFilter={isFilter} onSelect={selectRegion} />
            )}
        </BottomSheet>
    );
}
