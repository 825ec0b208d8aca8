import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame, HStack, ListRow, ListSection, VStack } from '../../../components/ui';
import { CuratedEbookRow } from './CuratedEbookRow';
import { EbookPickerSheet } from './EbookPickerSheet';
import { ReorderButtons } from './ReorderButtons';

/** Edits an ordered list of books. */
export function CollectionEbooksField({ label, error, value: ebooks, onChange, ref }) {
    const { t } = useTranslation('admin');
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const selectedIds = ebooks.map(({ id }) => id);

    function toggleEbook(ebook) {
        const isSelected = selectedIds.includes(ebook.id);
        onChange(isSelected ? ebooks.filter(({ id }) => id !== ebook.id) : [...ebooks, ebook]);
    }

    return (
        <FieldFrame ref={ref} label={label} error={error}>
            <ListSection>
                <ListRow
                    icon="playlist-edit"
                    tone="brand"
                    title={t('collection.chooseBooks')}
                    onPress={() => setIsPickerOpen(true)}
                />
                {ebooks.map((ebook, index) => (
                    <HStack key={ebook.id}>
                        <VStack isFlexible>
                            <CuratedEbookRow ebook={ebook} />
                        </VStack>
                        <ReorderButtons items={ebooks} index={index} onChange={onChange} />
                    </HStack>
                ))}
            </ListSection>
            <EbookPickerSheet
                isOpen={isPickerOpen}
                title={t('collection.chooseBooks')}
                description={t('ebooks:bookCount', { count: ebooks.length })}
                selectedIds={selectedIds}
                onSelect={toggleEbook}
                onClose={() => setIsPickerOpen(false)}
            />
        </FieldFrame>
    );
}
