import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    ActionButton,
    AppIcon,
    AppText,
    BottomSheet,
    ListSection,
    QueryContent,
    SearchInput,
    SkeletonRows,
} from '../../../components/ui';
import { usePaginatedQuery } from '../../../hooks/usePaginatedQuery';
import { generatedApi } from '../../../services/generated/endpoints';
import { CuratedEbookRow } from './CuratedEbookRow';

function EbookChoices({ selectedIds, onSelect }) {
    const { t } = useTranslation('ebooks');
    const [search, setSearch] = useState('');
    const picksQuery = usePaginatedQuery(generatedApi.endpoints.listAdminEbooks, { search });

    function renderChoice({ ebook }) {
        const isSelected = selectedIds.includes(ebook.id);
        return (
            <CuratedEbookRow
                key={ebook.id}
                ebook={ebook}
                role="checkbox"
                aria-checked={isSelected}
                trailing={
                    <AppIcon
                        name={isSelected ? 'check-circle' : 'circle-outline'}
                        size={24}
                        color={isSelected ? 'brand' : 'inputBorder'}
                    />
                }
                onPress={() => onSelect(ebook)}
            />
        );
    }

    return (
        <>
            <SearchInput placeholder={t('library.search')} onSearch={setSearch} />
            <QueryContent query={picksQuery} skeleton={<SkeletonRows hasLeading />}>
                {() =>
                    picksQuery.items.length > 0 ? (
                        <ListSection>{picksQuery.items.map(renderChoice)}</ListSection>
                    ) : (
                        <AppText color="foregroundSecondary" align="center">
                            {t('library.noResults.title')}
                        </AppText>
                    )
                }
            </QueryContent>
            {picksQuery.hasNextPage && (
                <ActionButton
                    variant="outlined"
                    size="medium"
                    label={t('actions.loadMore')}
                    onPress={picksQuery.fetchNextPage}
                />
            )}
        </>
    );
}

/** Searches all picks, drafts included. onSelect receives the pressed book. */
export function EbookPickerSheet({ selectedIds, onSelect, ...sheetProps }) {
    const { t } = useTranslation();
    return (
        <BottomSheet
            isFullHeight
            footer={<ActionButton label={t('actions.done')} onPress={sheetProps.onClose} />}
            {...sheetProps}
        >
            <EbookChoices selectedIds={selectedIds} onSelect={onSelect} />
        </BottomSheet>
    );
}
