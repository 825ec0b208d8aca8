import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
    AppIcon,
    AppText,
    Badge,
    Card,
    HStack,
    StatusLabel,
    Touchable,
    VStack,
} from '../../../components/ui';
import { createStyles, radii, spacing } from '../../../theme';
import { formatRelativeTime, joinDetails } from '../../../utils/formatting';
import { DecisionButtons } from './DecisionButtons';
import { ReportedAuthor } from './ReportedAuthor';

function ContentPreview({ content: { targetType, postId, postTitle, body } }) {
    const { t } = useTranslation('together');
    const navigation = useNavigation();
    const styles = useStyles();
    return (
        <Touchable
            onPress={() => navigation.navigate('PostDetail', { postId })}
            style={styles.preview}
        >
            <VStack gap="xs" isFlexible>
                {targetType === 'post' ? (
                    <AppText weight="semiBold">{postTitle}</AppText>
                ) : (
                    <AppText variant="secondary" numberOfLines={1}>
                        {t('moderation.commentOn', { postTitle })}
                    </AppText>
                )}
                <AppText>{body}</AppText>
            </VStack>
            <AppIcon name="chevron-right" color="foregroundTertiary" />
        </Touchable>
    );
}

/** @param {{content: import('../../../services/generated/types').ReportedContent}} props */
export function ReportedContentCard({ content }) {
    const { t } = useTranslation('together');
    return (
        <Card gap="md" role="article">
            <HStack gap="sm" align="flex-start">
                <VStack isFlexible>
                    <AppText variant="title">
                        {joinDetails(
                            t(`ContentType.${content.targetType}`),
                            t('moderation.reportCount', { count: content.reportCount }),
                        )}
                    </AppText>
                    <AppText variant="caption">
                        {t('moderation.firstReported', {
                            time: formatRelativeTime(content.firstReportedAt),
                        })}
                    </AppText>
                </VStack>
                <StatusLabel
                    tone={content.hidden ? 'caution' : 'neutral'}
                    label={t(content.hidden ? 'moderation.hidden' : 'moderation.visible')}
                />
            </HStack>
            <HStack gap="xs" isWrapping>
                {content.reasons.map(({ reason, count }) => (
                    <Badge
                        key={reason}
                        tone="critical"
                        label={joinDetails(t(`ContentReportReason.${reason}`), count)}
                    />
                ))}
            </HStack>
            {content.notes.map(note => (
                <AppText key={note} variant="secondary">
                    “{note}”
                </AppText>
            ))}
            <ContentPreview content={content} />
            <ReportedAuthor author={content.author} />
            <DecisionButtons targetType={content.targetType} targetId={content.id} />
        </Card>
    );
}

const useStyles = createStyles(colors => ({
    preview: {
        flexDirection: 'row',
        gap: spacing.xs,
        padding: spacing.md,
        borderRadius: radii.input,
        backgroundColor: colors.screenBackground,
    },
}));
