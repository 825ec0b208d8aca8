import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getProcedureCode, useFeeSearch } from '../../../components/fees/useFeeTable';
import {
    Badge,
    FloatingButton,
    ListRow,
    ListSection,
    QueryList,
    ScreenLayout,
    SearchInput,
    SectionHeader,
    StatePlaceholder,
} from '../../../components/ui';
import { useKstToday } from '../../../hooks/useKstToday';
import {
    findExpiredRate,
    formatRateYear,
    getProcedureNames,
    getTierRates,
} from '../../../utils/feeRates';
import { joinDetails } from '../../../utils/formatting';

export function AdminFeesScreen({ navigation }) {
    const { t } = useTranslation('fees');
    const today = useKstToday();
    const [search, setSearch] = useState('');
    const { query, procedures } = useFeeSearch(search);

    function renderProcedure({ item: procedure }) {
        const expiredRate = findExpiredRate(getTierRates(procedure, today));
        return (
            <ListRow
                title={getProcedureNames(procedure)[0]}
                description={joinDetails(procedure.code, t(`FeeCategory.${procedure.category}`))}
                trailing={
                    expiredRate && <Badge tone="caution" label={formatRateYear(expiredRate)} />
                }
                hasChevron={!expiredRate}
                onPress={() =>
                    navigation.navigate('AdminFeeProcedure', { procedureCode: procedure.code })
                }
            />
        );
    }

    const header = (
        <>
            <ListSection>
                <ListRow
                    icon="file-upload-outline"
                    tone="brand"
                    title={t('import.title')}
                    description={t('import.summary')}
                    onPress={() => navigation.navigate('FeeImport')}
                />
            </ListSection>
            <SearchInput placeholder={t('search')} debounceMs={0} onSearch={setSearch} />
            {(query.isLoading || procedures?.length > 0) && (
                <SectionHeader title={joinDetails(t('admin.procedures'), procedures?.length)} />
            )}
        </>
    );

    return (
        <ScreenLayout title={t('admin.title')} isScrollable={false}>
            <QueryList
                query={query}
                items={procedures}
                keyExtractor={getProcedureCode}
                renderItem={renderProcedure}
                header={header}
                empty={
                    <StatePlaceholder
                        title={t(search ? 'noResults.title' : 'empty.title')}
                        description={t('admin.empty')}
                    />
                }
                hasFloatingButton
            />
            <FloatingButton
                icon="plus"
                label={t('item.new')}
                onPress={() => navigation.navigate('FeeItemEditor')}
            />
        </ScreenLayout>
    );
}
