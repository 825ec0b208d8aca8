import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useAdapters } from '../../../hooks/useAdapters';
import { createStyles, radii, useTheme } from '../../../theme';
import { buildViewport, calculateDistanceKm } from '../../../utils/geography';
import { createPostingClusterer } from './postingClusters';
import { PostingMarker } from './PostingMarker';

const RADIUS_MARGIN_RATIO = 1.1;
const CLUSTER_MARGIN_RATIO = 1.6;

/** The map, its radius and its markers. onSelect receives the postings of a pressed marker, or none. */
export function PostingMap({ centre, radiusKm, postings, selectedIds, onSelect }) {
    const { t } = useTranslation('career');
    const { MapView, MapMarker } = useAdapters().map;
    const { colors, isDark } = useTheme();
    const { width } = useWindowDimensions();
    const styles = useStyles();
    const areaViewport = useMemo(
        () => buildViewport(centre, radiusKm * RADIUS_MARGIN_RATIO),
        [centre, radiusKm],
    );
    const [requestedViewport, setRequestedViewport] = useState(areaViewport);
    const [visibleViewport, setVisibleViewport] = useState(areaViewport);
    useEffect(() => setRequestedViewport(areaViewport), [areaViewport]);

    const listGroups = useMemo(() => createPostingClusterer(postings), [postings]);
    const groups = useMemo(
        () => listGroups(visibleViewport, width),
        [listGroups, visibleViewport, width],
    );

    function handleGroupPress(group) {
        if (!group.canSplit) {
            onSelect(group.postings);
            return;
        }
        const spreadKm = Math.max(
            ...group.postings.map(posting => calculateDistanceKm(group, posting)),
        );
        setRequestedViewport(buildViewport(group, spreadKm * CLUSTER_MARGIN_RATIO));
    }

    return (
        <MapView
            viewport={requestedViewport}
            circle={{ ...centre, radiusKm, color: colors.brand }}
            onViewportChange={setVisibleViewport}
            onPress={() => onSelect([])}
        >
            <MapMarker position={centre} label={t('map.centre')} zIndex={1}>
                <View style={styles.centre} />
            </MapMarker>
            {groups.map(group => {
                const isSelected = group.postings.some(({ id }) => selectedIds.includes(id));
                return (
                    <PostingMarker
                        key={`${group.id}/${isSelected}/${isDark}`}
                        group={group}
                        isSelected={isSelected}
                        onPress={() => handleGroupPress(group)}
                    />
                );
            })}
        </MapView>
    );
}

const useStyles = createStyles(colors => ({
    centre: {
        width: 20,
        height: 20,
        borderWidth: 3,
        borderColor: colors.cardBackground,
        borderRadius: radii.pill,
        backgroundColor: colors.information,
    },
}));
