import { useTranslation } from 'react-i18next';
import { ChoiceRow, InlineBanner, ListRow, ListSection } from '../../../components/ui';
import { usePublicPages } from '../../../hooks/usePublicPages';

export function ConsentStep({ answers, onChange }) {
    const { t } = useTranslation('onboarding');
    const { openLegalPage } = usePublicPages();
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
                <ListRow
                    icon="file-document-outline"
                    title={t('legal.terms')}
                    onPress={() => openLegalPage('terms')}
                />
                <ListRow
                    icon="shield-lock-outline"
                    title={t('legal.privacy')}
                    onPress={() => openLegalPage('privacy')}
                />
            </ListSection>
            <InlineBanner
                tone="brand"
                icon="lock-outline"
                message={t(`consent.notice.${answers.role}`)}
            />
        </>
    );
}
