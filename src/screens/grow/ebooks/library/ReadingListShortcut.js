// One card that opens the reading list, and the book that was read last if there is one.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BookCover } from '../../../../components/ebooks/BookCover';
import { ReadingProgress } from '../../../../components/ebooks/ReadingProgress';
import { useShowEbook } from '../../../../components/ebooks/useShowEbook';
import { AppIcon, AppText, Card, ListRow, Touchable, VStack } from '../../../../components/ui';
import { createStyles, spacing } from '../../../../theme';

export function ReadingListShortcut({ entries = [] }) {
    const { t } = useTranslation('ebooks');
    const navigation = useNavigation();
    const styles = useStyles();
    const showEbook = useShowEbook();
    const currentEntry = entries.find(
        ({ status, ebook }) => status === 'reading' && ebook.isPublished,
    );
    const label = `${t('readingList.title')} ${entries.length || ''}`.trim();
    const openReadingList = () => navigation.navigate('ReadingList');

    if (!currentEntry) {
        return (
            <Card isPadded={false}>
                <ListRow
                    leading={<AppIcon name="bookshelf" size={26} color="brand" />}
                    title={label}
                    description={t('readingList.description')}
                    onPress={openReadingList}
                />
            </Card>
        );
    }
    return (
        <Card isPadded={false} style={styles.card}>
            <Touchable
                feedback="highlight"
                onPress={() => showEbook(currentEntry.ebook)}
                style={styles.currentEbook}
            >
                <BookCover ebook={currentEntry.ebook} width={36} />
                <VStack isFlexible>
                    <AppText variant="caption">{t('detail.open.reading')}</AppText>
                    <AppText
                        variant="secondary"
                        weight="semiBold"
                        color="foreground"
                        numberOfLines={1}
                    >
                        {currentEntry.ebook.title}
                    </AppText>
                    <ReadingProgress percent={currentEntry.progressPercent} />
                </VStack>
            </Touchable>
            <Touchable feedback="highlight" onPress={openReadingList} style={styles.listButton}>
                <AppIcon name="bookshelf" size={24} color="brand" />
                <AppText variant="caption" weight="semiBold" color="brand">
                    {label}
                </AppText>
            </Touchable>
        </Card>
    );
}

const useStyles = createStyles(colors => ({
    card: { flexDirection: 'row' },
    currentEbook: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.md,
    },
    listButton: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        paddingHorizontal: spacing.md,
        borderLeftWidth: 1,
        borderLeftColor: colors.separator,
    },
}));
