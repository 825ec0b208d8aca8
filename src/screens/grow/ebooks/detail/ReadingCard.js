// The reader's own state of a saved book: progress or rating, the goal and the notes.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getShortTitle } from '../../../../components/ebooks/coverDesign';
import { RatingInput } from '../../../../components/ebooks/RatingStars';
import { ReadingProgress } from '../../../../components/ebooks/ReadingProgress';
import { ActionButton, AppText, Card, HStack, TextButton, VStack } from '../../../../components/ui';
import { useRateEbookMutation } from '../../../../services/generated/endpoints';
import { createStyles } from '../../../../theme';
import { formatDate } from '../../../../utils/formatting';
import { getKstDate } from '../../../../utils/kstDate';
import { useEntryField } from './useEntryField';

function RatingPrompt({ entry }) {
    const { t } = useTranslation('ebooks');
    const [rateEbook] = useRateEbookMutation();
    const [selectedRating, changeRating] = useEntryField(entry.rating, rating =>
        rateEbook({ ebookId: entry.ebook.id, ebookRatingRequest: { rating } }),
    );
    return (
        <VStack gap="xs" align="center">
            <AppText variant="title" role="heading">
                {t(selectedRating ? 'rating.mine' : 'rating.question')}
            </AppText>
            <RatingInput value={selectedRating} onChange={changeRating} />
            <AppText variant="caption">
                {t('progress.finishedOn', { date: formatDate(getKstDate(entry.finishedAt)) })}
            </AppText>
        </VStack>
    );
}

export function ReadingCard({ entry, onUpdateProgress }) {
    const { t } = useTranslation('ebooks');
    const navigation = useNavigation();
    const styles = useStyles();
    const { ebook } = entry;
    const isFinished = entry.status === 'finished';
    const goalTitle = t('detail.goalTitle', { title: getShortTitle(ebook.title) });
    const buttonProps = { variant: 'tinted', size: 'medium', style: styles.button };
    return (
        <Card gap="md">
            {isFinished ? (
                <RatingPrompt entry={entry} />
            ) : (
                <VStack gap="sm">
                    <HStack justify="space-between">
                        <AppText variant="title" role="heading">
                            {t('progress.title')}
                        </AppText>
                        <TextButton
                            variant="secondary"
                            label={t('progress.update')}
                            onPress={onUpdateProgress}
                        />
                    </HStack>
                    <ReadingProgress percent={entry.progressPercent} />
                </VStack>
            )}
            <HStack gap="sm" isWrapping>
                {!isFinished && (
                    <ActionButton
                        icon="flag-outline"
                        label={t('detail.makeGoal')}
                        onPress={() => navigation.navigate('ProjectEditor', { title: goalTitle })}
                        {...buttonProps}
                    />
                )}
                <ActionButton
                    icon="note-edit-outline"
                    label={`${t('notes.title')} ${entry.noteCount || ''}`.trim()}
                    onPress={() => navigation.navigate('ReadingNotes', { ebookId: ebook.id })}
                    {...buttonProps}
                />
            </HStack>
        </Card>
    );
}

const useStyles = createStyles(() => ({
    button: { flexGrow: 1, minWidth: '40%' },
}));
