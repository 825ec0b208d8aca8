import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/app/ButtonRow';
import { ClinicMap } from '../../../components/recruiter/ClinicMap';
import { usePinDescription } from '../../../components/recruiter/usePinDescription';
import { ActionButton, FieldFrame, InlineBanner } from '../../../components/ui';
import { useAdapters } from '../../../hooks/useAdapters';
import { useRegions } from '../../../hooks/useRegions';
import { useRequestPosition } from '../../../hooks/useRequestPosition';

/** A form field whose value is {lat, lng}. Its buttons work without a Maps key. */
export function PositionField({ label, error, regionCode, value, onChange, ref }) {
    const { t } = useTranslation('recruiter');
    const { map } = useAdapters();
    const region = useRegions().regions[regionCode];
    const requestPosition = useRequestPosition();
    const pinDescription = usePinDescription(value, regionCode);
    // A tap on the map moves the pin but not the camera.
    const [mapCentre, setMapCentre] = useState(value ?? region);

    function selectPosition({ lat, lng }) {
        onChange({ lat, lng });
        setMapCentre({ lat, lng });
    }

    async function selectDevicePosition() {
        selectPosition((await requestPosition()) ?? value ?? region);
    }

    return (
        <FieldFrame
            ref={ref}
            label={label}
            hint={t(map.isAvailable ? 'pin.mapHint' : 'pin.noMapHint')}
            error={error}
        >
            <ClinicMap position={value} centre={mapCentre} onPress={onChange} />
            <ButtonRow>
                <ActionButton
                    label={t('pin.useDevice')}
                    icon="crosshairs-gps"
                    variant="outlined"
                    size="medium"
                    onPress={selectDevicePosition}
                />
                <ActionButton
                    label={t('pin.useCentre')}
                    icon="map-outline"
                    variant="outlined"
                    size="medium"
                    onPress={() => selectPosition(region)}
                />
            </ButtonRow>
            {value && (
                <InlineBanner tone="brand" icon="map-marker-check" message={pinDescription} />
            )}
        </FieldFrame>
    );
}
