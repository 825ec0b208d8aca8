import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useMediaUri } from '../../hooks/useMediaUri';
import { createStyles, radii } from '../../theme';
import { InlineBanner } from '../ui';

export function CertificateImage({ mediaKey, aspectRatio = 3 / 4 }) {
    const { t } = useTranslation('recruiter');
    const styles = useStyles();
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
        <View style={[styles.frame, { aspectRatio }]}>
            {uri ? (
                <Image
                    source={{ uri }}
                    accessible
                    aria-label={t('clinic.fields.certificate')}
                    resizeMode="contain"
                    style={styles.image}
                />
            ) : null}
        </View>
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
