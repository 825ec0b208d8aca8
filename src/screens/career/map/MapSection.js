// Postings within a radius, on a map or, without a Maps key, in a list.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/ui';
import { useAdapters } from '../../../hooks/useAdapters';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useRegions } from '../../../hooks/useRegions';
import { useGetSavedPostingIdsQuery } from '../../../services/generated/endpoints';
import { LocationConsentSheet } from './LocationConsentSheet';
import { NearbyListView } from './NearbyListView';
import { NearbyMapView } from './NearbyMapView';
import { useMapCentre } from './useMapCentre';
import { useNearbyPostings } from './useNearbyPostings';

const RADII_KM = [1, 3, 5, 10];
const INITIAL_RADIUS_KM = 3;

export function MapSection() {
    const { t } = useTranslation('career');
    const { map } = useAdapters();
    const user = useCurrentUser();
    const { getRegionName } = useRegions();
    const [radiusKm, setRadiusKm] = useState(INITIAL_RADIUS_KM);
    const [prefersList, setPrefersList] = useState(false);
    const [isConsentSheetOpen, setIsConsentSheetOpen] = useState(false);
    const { centre, hasLocationConsent, locateDevice } = useMapCentre();
    const { query, postings, isTruncated } = useNearbyPostings(centre, radiusKm);
    useGetSavedPostingIdsQuery();

    const nextRadiusKm = RADII_KM.find(radius => radius > radiusKm);
    const radiusOptions = RADII_KM.map(radius => ({
        value: radius,
        label: t('distance', { distance: radius }),
    }));
    const description = centre.isRegionCentre
        ? t('fromRegionCentre', { region: getRegionName(user.region) })
        : t('map.fromDevice');
    const viewProps = {
        centre,
        query,
        postings,
        summary: {
            title: t(isTruncated ? 'map.truncated' : 'map.count', {
                count: postings?.length,
                radiusKm: query.originalArgs?.radiusKm,
            }),
            description,
        },
        emptyState: {
            title: t('map.empty', { radiusKm }),
            description,
            actionLabel: t('map.widen', { radiusKm: nextRadiusKm }),
            onAction: nextRadiusKm && (() => setRadiusKm(nextRadiusKm)),
        },
        radiusControl: (
            <ChipGroup options={radiusOptions} value={radiusKm} onChange={setRadiusKm} />
        ),
        onLocate: hasLocationConsent ? locateDevice : () => setIsConsentSheetOpen(true),
    };

    return (
        <>
            {map.isAvailable && !prefersList ? (
                <NearbyMapView
                    {...viewProps}
                    radiusKm={radiusKm}
                    onShowList={() => setPrefersList(true)}
                />
            ) : (
                <NearbyListView
                    {...viewProps}
                    onShowMap={map.isAvailable ? () => setPrefersList(false) : undefined}
                />
            )}
            <LocationConsentSheet
                isOpen={isConsentSheetOpen}
                onClose={() => setIsConsentSheetOpen(false)}
            />
        </>
    );
}
