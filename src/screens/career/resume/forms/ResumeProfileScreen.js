import { useTranslation } from 'react-i18next';
import { DraftField, DraftForm } from './DraftForm';

export function ResumeProfileScreen({ route }) {
    const { t } = useTranslation('resume');
    const focusedField = route.params?.focusedField;
    return (
        <DraftForm title={t('sections.profile')} itemPaths={['name', 'phone', 'email']}>
            <DraftField
                path="name"
                placeholder={t('placeholders.name')}
                autoComplete="name"
                autoCapitalize="words"
                autoFocus={focusedField === 'name'}
            />
            <DraftField
                path="phone"
                placeholder={t('placeholders.phone')}
                hint={t('hints.phone')}
                inputMode="tel"
                autoComplete="tel"
                autoFocus={focusedField === 'phone'}
            />
            <DraftField
                path="email"
                placeholder={t('placeholders.email')}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                autoFocus={focusedField === 'email'}
            />
        </DraftForm>
    );
}
