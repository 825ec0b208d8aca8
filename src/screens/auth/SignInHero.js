import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText, CharacterView, VStack } from '../../components/ui';
import { createStyles } from '../../theme';

// Below this height the hero shrinks, so that all four buttons are visible without scrolling.
const COMPACT_HEIGHT = 700;

export function SignInHero() {
    const { t } = useTranslation('auth');
    const styles = useStyles();
    const { height, fontScale } = useWindowDimensions();
    const isCompact = height / fontScale < COMPACT_HEIGHT;
    return (
        <VStack align="center" justify="center" gap="xs" style={styles.hero}>
            <CharacterView size={isCompact ? 96 : 200} expression="happy" tool="mirror" />
            <AppText variant={isCompact ? 'heading' : 'display'} color="brand" role="heading">
                {t('appName')}
            </AppText>
            <AppText
                variant={isCompact ? 'secondary' : 'title'}
                weight="regular"
                color="foregroundSecondary"
                align="center"
            >
                {t('tagline')}
            </AppText>
        </VStack>
    );
}

const useStyles = createStyles(() => ({
    hero: { flexGrow: 1 },
}));
