// The reader's private notes on one book, newest first.
import { useTranslation } from 'react-i18next';
import { EbookRowLayout } from '../../../../components/ebooks/EbookRowLayout';
import {
    AppIcon,
    AppText,
    Badge,
    Card,
    FloatingButton,
    HStack,
    QueryList,
    ScreenLayout,
    SkeletonCards,
    StatePlaceholder,
    Touchable,
    VStack,
} from '../../../../components/ui';
import { useListReadingNotesQuery } from '../../../../services/generated/endpoints';
import { formatDate } from '../../../../utils/formatting';
import { getKstDate } from '../../../../utils/kstDate';
import { useReadingList } from './useReadingList';

function NoteCard({ note, onPress }) {
    const { t } = useTranslation('ebooks');
    return (
        <Touchable onPress={onPress}>
            <Card gap="sm">
                <HStack gap="sm">
                    {note.page !== null && (
                        <Badge tone="brand" label={t('notes.pageNumber', { page: note.page })} />
                    )}
                    <VStack isFlexible>
                        <AppText variant="caption">
                            {formatDate(getKstDate(note.createdAt))}
                        </AppText>
                    </VStack>
                    <AppIcon name="pencil-outline" size={16} color="foregroundTertiary" />
                </HStack>
                <AppText>{note.text}</AppText>
            </Card>
        </Touchable>
    );
}

export function ReadingNotesScreen({ navigation, route }) {
    const { t } = useTranslation('ebooks');
    const { ebookId } = route.params;
    const entry = useReadingList().entries?.find(({ ebook }) => ebook.id === ebookId);
    const notesQuery = useListReadingNotesQuery({ ebookId });
    // An entry without notes is not prefetched, so its count stands in for the query offline.
    const notes = notesQuery.currentData?.items ?? (entry?.noteCount === 0 ? [] : undefined);
    const openEditor = note => navigation.navigate('ReadingNoteEditor', { ebookId, note });

    return (
        <ScreenLayout title={t('notes.title')} isScrollable={false}>
            <QueryList
                query={notesQuery}
                items={notes}
                layout="separate"
                hasFloatingButton
                renderItem={({ item }) => <NoteCard note={item} onPress={() => openEditor(item)} />}
                skeleton={<SkeletonCards blockHeights={[13]} />}
                header={
                    entry && (
                        <EbookRowLayout ebook={entry.ebook} coverWidth={48}>
                            <HStack gap="xs">
                                <AppIcon name="lock-outline" size={14} />
                                <AppText variant="secondary">{t('notes.private')}</AppText>
                            </HStack>
                        </EbookRowLayout>
                    )
                }
                empty={
                    <StatePlaceholder
                        expression="idle"
                        tool="chart"
                        title={t('notes.empty.title')}
                        description={t('notes.empty.description')}
                        actionLabel={t('notes.add')}
                        onAction={openEditor}
                    />
                }
            />
            {notes?.length > 0 && (
                <FloatingButton icon="plus" label={t('notes.add')} onPress={openEditor} />
            )}
        </ScreenLayout>
    );
}
