import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EntryText } from '../../../components/me/EntryText';
import { getMoodTone, MoodEmoji } from '../../../components/me/MoodEmoji';
import { PendingBadge, RejectionBanner } from '../../../components/me/RecordSyncStatus';
import { useOutfit } from '../../../components/me/useOutfit';
import { AppText, Card, CharacterView, HStack, IconButton, VStack } from '../../../components/ui';
import { createStyles, radii, spacing, useTheme } from '../../../theme';
import { formatDate, formatDateTime, formatTime, joinDetails } from '../../../utils/formatting';
import { isGoalDone } from '../../../utils/goals';
import { getKstDate, getKstTime } from '../../../utils/kstDate';
import { DayGoals } from './DayGoals';
import { PhotoGrid } from './PhotoGrid';

const LONG_TEXT_LENGTH = 90;

function getTextSize({ text, photoKeys }) {
    const isLong = text.length > LONG_TEXT_LENGTH;
    if (photoKeys.length > 0) {
        return isLong ? 'small' : 'medium';
    }
    return isLong ? 'medium' : 'large';
}

function EntryTimes({ content: { date, createdAt, updatedAt } }) {
    const { t } = useTranslation('me');
    const time =
        getKstDate(updatedAt) === date
            ? formatTime(getKstTime(updatedAt))
            : formatDateTime(updatedAt, 'monthDay');
    return (
        <AppText variant="caption">
            {joinDetails(
                formatTime(getKstTime(createdAt)),
                updatedAt !== createdAt && t('feed.edited', { time }),
            )}
        </AppText>
    );
}

function DateHeading({ date }) {
    return (
        <AppText weight="semiBold" role="heading">
            {formatDate(date, 'longWeekdayMonthDay')}
        </AppText>
    );
}

function EntryBody({ entry }) {
    const { t } = useTranslation('me');
    const { colors } = useTheme();
    const styles = useStyles();
    const navigation = useNavigation();
    const { content } = entry;
    const backgroundColor = colors[`${getMoodTone(content.mood)}Tint`];
    return (
        <>
            <HStack gap="sm">
                <MoodEmoji mood={content.mood} size={32} />
                <VStack isFlexible>
                    <DateHeading date={content.date} />
                    <HStack isWrapping style={styles.details}>
                        <EntryTimes content={content} />
                        <PendingBadge record={entry} />
                    </HStack>
                </VStack>
                <IconButton
                    icon="pencil-outline"
                    size={22}
                    color="foregroundSecondary"
                    label={t('feed.edit')}
                    onPress={() => navigation.navigate('EntryEditor', { entry })}
                    style={styles.editButton}
                />
            </HStack>
            <RejectionBanner record={entry} />
            {content.photoKeys.length > 0 ? (
                <>
                    <EntryText content={content} size={getTextSize(content)} />
                    <PhotoGrid photoKeys={content.photoKeys} />
                </>
            ) : (
                <VStack style={[styles.panel, { backgroundColor }]}>
                    <EntryText content={content} size={getTextSize(content)} align="center" />
                </VStack>
            )}
        </>
    );
}

function GoalsOnlyBody({ page }) {
    const { t } = useTranslation('me');
    const styles = useStyles();
    const outfit = useOutfit();
    const doneCount = page.goals.filter(isGoalDone).length;
    const totalCount = page.goals.length;
    return (
        <>
            <DateHeading date={page.date} />
            <VStack gap="sm" align="center" style={styles.panel}>
                <CharacterView
                    size={140}
                    expression={doneCount > 0 ? 'happy' : 'idle'}
                    {...outfit}
                />
                <AppText variant="subheading" align="center">
                    {totalCount > 0
                        ? t('feed.goalsDone', { doneCount, totalCount })
                        : t('feed.projectDay')}
                </AppText>
            </VStack>
        </>
    );
}

export const FeedPage = memo(function FeedPageCard({ page, height }) {
    const styles = useStyles();
    return (
        <VStack role="article" style={[styles.page, { height }]}>
            <Card isPadded={false} isFlexible>
                <ScrollView
                    nestedScrollEnabled
                    bounces={false}
                    contentContainerStyle={styles.content}
                >
                    {page.entry ? <EntryBody entry={page.entry} /> : <GoalsOnlyBody page={page} />}
                    <DayGoals page={page} />
                </ScrollView>
            </Card>
        </VStack>
    );
});

const useStyles = createStyles(colors => ({
    page: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
    content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
    details: { columnGap: spacing.sm, minHeight: 21 },
    editButton: { marginRight: -spacing.sm },
    panel: {
        flexGrow: 1,
        justifyContent: 'center',
        padding: spacing.xl,
        borderRadius: radii.input,
        backgroundColor: colors.brandTint,
    },
}));
