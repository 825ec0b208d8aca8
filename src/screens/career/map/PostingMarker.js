import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/ui';
import { useAdapters } from '../../../hooks/useAdapters';
import { createStyles, MIN_TOUCH_SIZE, radii } from '../../../theme';
import { formatPay } from '../../../utils/postingFormatting';

/** The starting pay of one posting, or the number of postings in a group. */
export function PostingMarker({ group, isSelected, onPress }) {
    const { t } = useTranslation('career');
    const { MapMarker } = useAdapters().map;
    const styles = useStyles();
    const postingCount = group.postings.length;
    const [{ clinicName, payType, payMin }] = group.postings;
    const pay = formatPay({ payType, payMin }, 'pin');
    const isCluster = postingCount > 1;
    return (
        <MapMarker
            position={group}
            label={
                isCluster ? t('map.cluster', { postingCount }) : t('map.pin', { clinicName, pay })
            }
            zIndex={isSelected ? 3 : 2}
            onPress={onPress}
        >
            <View collapsable={false} style={styles.target}>
                <View
                    style={[isCluster ? styles.cluster : styles.pin, isSelected && styles.selected]}
                >
                    <AppText
                        variant="secondary"
                        weight="bold"
                        color={isCluster || isSelected ? 'onBrand' : 'foreground'}
                        allowFontScaling={false}
                    >
                        {isCluster ? postingCount : pay}
                    </AppText>
                </View>
            </View>
        </MapMarker>
    );
}

const useStyles = createStyles(colors => ({
    target: {
        minWidth: MIN_TOUCH_SIZE,
        minHeight: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
    pin: {
        paddingHorizontal: 9,
        paddingVertical: 5,
        borderWidth: 1,
        borderColor: colors.chipBorder,
        borderRadius: radii.card,
        borderBottomLeftRadius: 3,
        backgroundColor: colors.cardBackground,
    },
    cluster: {
        width: 38,
        height: 38,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderColor: colors.cardBackground,
        borderRadius: radii.pill,
        backgroundColor: colors.foreground,
    },
    selected: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
