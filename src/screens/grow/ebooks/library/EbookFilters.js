import { useTranslation } from 'react-i18next';
import { FilterChip, HorizontalScroller, ToggleChip } from '../../../../components/ui';
import { useEnumOptions } from '../../../../hooks/useEnumOptions';

/** filters holds query parameters of listEbooks. onChange receives only the changed one. */
export function EbookFilters({ filters, onChange }) {
    const { t } = useTranslation('ebooks');
    return (
        <HorizontalScroller>
            <FilterChip
                label={t('fields.level')}
                options={useEnumOptions('EbookLevel')}
                value={filters.level}
                onChange={level => onChange({ level })}
            />
            <FilterChip
                label={t('fields.language')}
                options={useEnumOptions('EbookLanguage')}
                value={filters.language}
                onChange={language => onChange({ language })}
            />
            <ToggleChip
                role="checkbox"
                label={t('library.freeOnly')}
                isSelected={filters.isFree}
                onPress={() => onChange({ isFree: filters.isFree ? undefined : true })}
            />
        </HorizontalScroller>
    );
}
