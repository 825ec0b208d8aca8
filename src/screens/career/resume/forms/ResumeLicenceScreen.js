import { useTranslation } from 'react-i18next';
import { DraftField, DraftForm } from './DraftForm';

export function ResumeLicenceScreen() {
    const { t } = useTranslation('resume');
    return (
        <DraftForm title={t('sections.licence')} itemPaths={['licenceNo']}>
            <DraftField
                path="licenceNo"
                placeholder={t('placeholders.licenceNo')}
                hint={t('hints.licenceNo')}
                keyboardType="numbers-and-punctuation"
                autoFocus
            />
        </DraftForm>
    );
}
