import { useTranslation } from 'react-i18next';
import { RegionField } from '../../../components/regions/RegionField';
import { ListSection, SwitchRow } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useRequestPosition } from '../../../hooks/useRequestPosition';

export function RegionStep({ answers, onChange }) {
    const { t } = useTranslation('onboarding');
    const requestPosition = useRequestPosition();
    const [toggleLocation, isLocating] = useAsyncAction(async isEnabled => {
        onChange({ location: isEnabled ? await requestPosition() : null });
    });
    return (
        <>
            <RegionField
                label={t('regions.title')}
                value={answers.region}
                onChange={region => onChange({ region })}
            />
            {answers.role === 'seeker' && (
                <ListSection footnote={t('region.locationFootnote')}>
                    <SwitchRow
                        icon="crosshairs-gps"
                        title={t('region.useLocation')}
                        description={t('region.locationDescription')}
                        value={Boolean(answers.location) || isLocating}
                        onChange={toggleLocation}
                    />
                </ListSection>
            )}
        </>
    );
}
