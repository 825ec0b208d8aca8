import { useTranslation } from 'react-i18next';
import { LegalPageRow } from '../../../components/auth/LegalPageRow';
import { ChoiceRow, InlineBanner, ListSection } from '../../../components/ui';

export function ConsentStep({ answers, onChange }) {
    const { t } = useTranslation('onboarding');
    return (
        <>
            <ListSection>
                {['acceptsTerms', 'acceptsPrivacy'].map(name => (
                    <ChoiceRow
                        key={name}
                        role="checkbox"
                        title={t(`consent.${name}.title`)}
                        description={t(`consent.${name}.description`)}
                        isChecked={answers[name]}
                        onPress={() => onChange({ [name]: !answers[name] })}
                    />
                ))}
            </ListSection>
            <ListSection title={t('consent.documents')}>
                <LegalPageRow pageName="terms" />
                <LegalPageRow pageName="privacy" />
            </ListSection>
            <InlineBanner
                tone="brand"
                icon="lock-outline"
                message={t(`consent.notice.${answers.role}`)}
            />
        </>
    );
}
