import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAdapters } from '../../hooks/useAdapters';
import { createStyles, radii } from '../../theme';
import { buildViewport } from '../../utils/geography';
import { AppIcon } from '../ui';

const VIEWPORT_RADIUS_KM = 1;

/**
 * A map around centre with a pin at position. It renders nothing without a Maps key, and ignores
 * touches without onPress.
 */
export function ClinicMap({ position, centre = position, onPress }) {
    const { t } = useTranslation('recruiter');
    const styles = useStyles();
    const { isAvailable, MapView, MapMarker } = useAdapters().map;
    const { lat, lng } = centre;
    const viewport = useMemo(() => buildViewport({ lat, lng }, VIEWPORT_RADIUS_KM), [lat, lng]);
    if (!isAvailable) {
        return null;
    }
    return (
        <View style={[styles.map, !onPress && styles.readOnlyMap]}>
            <MapView viewport={viewport} onPress={onPress}>
                {position && (
                    <MapMarker position={position} label={t('clinic.fields.position')}>
                        <View style={styles.pin}>
                            <AppIcon name="tooth" color="onBrand" />
                        </View>
                    </MapMarker>
                )}
            </MapView>
        </View>
    );
}

const useStyles = createStyles(colors => ({
    map: {
        height: 240,
        overflow: 'hidden',
        borderWidth: 1,
        borderColor: colors.separator,
        borderRadius: radii.input,
    },
    readOnlyMap: { height: 160, borderRadius: radii.card, pointerEvents: 'none' },
    pin: {
        padding: 7,
        borderWidth: 2,
        borderColor: colors.cardBackground,
        borderRadius: radii.pill,
        backgroundColor: colors.brand,
    },
}));
