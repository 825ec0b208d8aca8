import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { useMediaUri } from '../../hooks/useMediaUri';
import { createStyles, radii } from '../../theme';
import { InlineBanner, Touchable } from '../ui';

export function CertificateImage({ mediaKey, aspectRatio = 3 / 4 }) {
    const { t } = useTranslation('recruiter');
    const styles = useStyles();
    const navigation = useNavigation();
    const { uri, error } = useMediaUri(mediaKey);
    if (error) {
        return (
            <InlineBanner
                tone="caution"
                icon="image-off-outline"
                message={t('certificate.loadFailed')}
            />
        );
    }
    return (
        <Touchable
            aria-label={t('certificate.open')}
            onPress={() => navigation.navigate('PhotoViewer', { photoKeys: [mediaKey], index: 0 })}
            style={[styles.frame, { aspectRatio }]}
        >
            {uri ? <Image source={{ uri }} resizeMode="contain" style={styles.image} /> : null}
        </Touchable>
    );
}

const useStyles = createStyles(colors => ({
    frame: {
        overflow: 'hidden',
        borderRadius: radii.input,
        backgroundColor: colors.mutedBackground,
    },
    image: { flex: 1 },
}));
