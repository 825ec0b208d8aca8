import { useTranslation } from 'react-i18next';
import { ChipField, ChoiceRow, ListSection } from '../../../components/ui';
import { useEnumOptions } from '../../../hooks/useEnumOptions';

const ICONS_BY_ROLE = { seeker: 'account-outline', recruiter: 'hospital-building' };

export function RoleStep({ answers, onChange }) {
    const { t } = useTranslation('onboarding');
    const occupationOptions = useEnumOptions('Occupation');
    return (
        <>
            <ListSection footnote={t('role.footnote')}>
                {Object.entries(ICONS_BY_ROLE).map(([role, icon]) => (
                    <ChoiceRow
                        key={role}
                        icon={icon}
                        title={t(`role.${role}.title`)}
                        description={t(`role.${role}.description`)}
                        isChecked={answers.role === role}
                        onPress={() => onChange({ role })}
                    />
                ))}
            </ListSection>
            <ChipField
                label={t('role.occupation')}
                options={occupationOptions}
                value={answers.occupation}
                onChange={occupation => onChange({ occupation })}
            />
        </>
    );
}
