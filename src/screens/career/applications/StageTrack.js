import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACTIVE_STAGES } from '../../../components/career/applicationStatuses';
import { AppText, HStack, VStack } from '../../../components/ui';
import { createStyles, radii } from '../../../theme';

/** How far an active application has come. It repeats the status, so screen readers skip it. */
export function StageTrack({ status }) {
    const { t } = useTranslation('career');
    const styles = useStyles();
    const currentIndex = ACTIVE_STAGES.indexOf(status);
    if (currentIndex === -1) {
        return null;
    }
    return (
        <HStack gap="xs" align="flex-start" aria-hidden>
            {ACTIVE_STAGES.map((stage, index) => (
                <VStack key={stage} gap="xs" isFlexible>
                    <View
                        style={[styles.segment, index <= currentIndex && styles.reachedSegment]}
                    />
                    <AppText
                        variant="caption"
                        weight={index === currentIndex ? 'semiBold' : 'regular'}
                        color={index === currentIndex ? 'foreground' : 'foregroundTertiary'}
                    >
                        {t(`ApplicationStatus.${stage}`)}
                    </AppText>
                </VStack>
            ))}
        </HStack>
    );
}

const useStyles = createStyles(colors => ({
    segment: { height: 4, borderRadius: radii.pill, backgroundColor: colors.mutedBackground },
    reachedSegment: { backgroundColor: colors.brand },
}));
