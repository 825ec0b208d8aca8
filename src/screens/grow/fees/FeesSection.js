// Fee search over the cached table, followed by the latest policy changes.
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getProcedureCode, useFeeSearch } from '../../../components/fees/useFeeTable';
import {
    AppText,
    ChipGroup,
    QueryList,
    SearchInput,
    Skeleton,
    SkeletonGroup,
    StatePlaceholder,
    VStack,
} from '../../../components/ui';
import { useEnumOptions } from '../../../hooks/useEnumOptions';
import { useKstToday } from '../../../hooks/useKstToday';
import { useGetFavoriteFeesQuery } from '../../../services/generated/endpoints';
import { createStyles, radii, spacing } from '../../../theme';
import { RecentPolicies } from '../policies/RecentPolicies';
import { FeeCard } from './FeeCard';

// Full-mouth scaling and the first consultation fill the list until the user has favorites.
const COMMON_CODES = ['U2233', 'AA100'];

const FEE_CARDS_SKELETON = (
    <SkeletonGroup>
        <Skeleton height={132} radius={radii.card} />
        <Skeleton height={132} radius={radii.card} />
    </SkeletonGroup>
);

/** filter is "frequent", "all" or a FeeCategory. */
function filterProcedures(procedures, filter, favoriteCodes = []) {
    if (filter !== 'frequent') {
        return procedures.filter(({ category }) => filter === 'all' || category === filter);
    }
    const codes = [...new Set([...favoriteCodes, ...COMMON_CODES])];
    return codes
        .slice(0, Math.max(favoriteCodes.length, COMMON_CODES.length))
        .flatMap(code => procedures.filter(procedure => procedure.code === code));
}

function FilterChips({ procedures = [], value, onChange }) {
    const { t } = useTranslation('fees');
    const categories = new Set(procedures.map(({ category }) => category));
    const options = [
        { value: 'frequent', label: t('favorites.frequent') },
        { value: 'all', label: t('all') },
        ...useEnumOptions('FeeCategory').filter(option => categories.has(option.value)),
    ];
    return <ChipGroup options={options} value={value} isScrollable onChange={onChange} />;
}

export function FeesSection() {
    const { t } = useTranslation('fees');
    const styles = useStyles();
    const today = useKstToday();
    const searchInputRef = useRef(null);
    const [search, setSearch] = useState('');
    const [filter, setFilter] = useState('frequent');
    const { query, procedures } = useFeeSearch(search);
    const favoriteCodes = useGetFavoriteFeesQuery().data?.procedureCodes;
    const visibleProcedures = useMemo(
        () =>
            procedures && !search
                ? filterProcedures(procedures, filter, favoriteCodes)
                : procedures,
        [favoriteCodes, filter, procedures, search],
    );
    const hasProcedures = visibleProcedures?.length > 0;

    const header = (
        <>
            <SearchInput
                ref={searchInputRef}
                placeholder={t('search')}
                debounceMs={0}
                onSearch={setSearch}
            />
            {search === '' && (
                <FilterChips procedures={procedures} value={filter} onChange={setFilter} />
            )}
        </>
    );
    const emptyState = search ? (
        <StatePlaceholder
            expression="idle"
            tool="mirror"
            title={t('noResults.title')}
            description={t('noResults.description')}
            actionLabel={t('actions.clearSearch')}
            onAction={() => searchInputRef.current.clear()}
        />
    ) : (
        <StatePlaceholder
            title={t('empty.title')}
            description={t('empty.description')}
            actionLabel={t('empty.action')}
            onAction={query.refetch}
        />
    );
    const footer = (
        <VStack gap="lg" style={!hasProcedures && styles.separatedFooter}>
            {hasProcedures && (
                <AppText variant="caption" style={styles.note}>
                    {t('unitPriceNote')}
                </AppText>
            )}
            <RecentPolicies />
        </VStack>
    );

    return (
        <QueryList
            query={query}
            items={visibleProcedures}
            layout="separate"
            keyExtractor={getProcedureCode}
            renderItem={({ item }) => <FeeCard procedure={item} today={today} />}
            header={header}
            skeleton={FEE_CARDS_SKELETON}
            empty={emptyState}
            ListFooterComponent={footer}
            keyboardDismissMode="on-drag"
        />
    );
}

const useStyles = createStyles(() => ({
    separatedFooter: { paddingTop: spacing.lg },
    note: { paddingHorizontal: spacing.xs },
}));
