import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RegionField } from '../../../components/regions/RegionField';
import { FormField, FormSection } from '../../../components/ui';
import { CONSTRAINTS } from '../../../services/generated/schemas';
import { PositionField } from './PositionField';

/** @returns {import('../../../services/generated/types').ClinicContactRequest} */
export function buildContactValues({ phone, region, address, lat, lng }) {
    return { phone, region, address, position: { lat, lng } };
}

export function ContactFields({ form }) {
    const { t } = useTranslation('recruiter');
    const { control } = form;
    const regionCode = useWatch({ control, name: 'region' });

    function changeRegion(code) {
        if (code !== regionCode) {
            form.setValue('region', code, { shouldDirty: true });
            form.setValue('position', null);
        }
    }

    return (
        <FormSection title={t('clinic.contactTitle')}>
            <FormField
                control={control}
                name="phone"
                constraints={CONSTRAINTS.ClinicContactRequest.phone}
                label={t('clinic.fields.phone')}
                placeholder={t('clinic.placeholders.phone')}
                hint={t('clinic.phoneHint')}
                patternMessage={t('clinic.phoneFormat')}
                inputMode="tel"
            />
            <FormField
                control={control}
                name="region"
                component={RegionField}
                label={t('regions.district')}
                onChange={changeRegion}
            />
            <FormField
                control={control}
                name="address"
                constraints={CONSTRAINTS.ClinicContactRequest.address}
                label={t('clinic.fields.address')}
                placeholder={t('clinic.placeholders.address')}
            />
            <FormField
                key={regionCode}
                control={control}
                name="position"
                component={PositionField}
                isRequired
                label={t('clinic.fields.position')}
                regionCode={regionCode}
            />
        </FormSection>
    );
}
