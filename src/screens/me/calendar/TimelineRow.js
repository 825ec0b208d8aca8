import { EntryText } from '../../../components/me/EntryText';
import { MoodEmoji } from '../../../components/me/MoodEmoji';
import { PendingBadge } from '../../../components/me/RecordSyncStatus';
import { AppText, Badge, HStack, Touchable, VStack } from '../../../components/ui';
import { createStyles, spacing } from '../../../theme';
import { formatDateTime } from '../../../utils/formatting';

export function TimelineRow({ entry, onPress }) {
    const styles = useStyles();
    const { content } = entry;
    return (
        <Touchable feedback="highlight" onPress={onPress} style={styles.row}>
            <MoodEmoji mood={content.mood} size={26} />
            <VStack isFlexible>
                <HStack gap="sm" isWrapping>
                    <AppText variant="caption">{formatDateTime(content.createdAt)}</AppText>
                    {content.photoKeys.length > 0 && (
                        <Badge icon="image-outline" label={content.photoKeys.length} />
                    )}
                    <PendingBadge record={entry} />
                </HStack>
                <EntryText content={content} size="small" />
            </VStack>
        </Touchable>
    );
}

const useStyles = createStyles(() => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
}));
