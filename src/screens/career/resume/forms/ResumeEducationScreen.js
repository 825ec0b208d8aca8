import { useTranslation } from 'react-i18next';
import { DraftField } from './DraftForm';
import { PeriodFields, RowForm } from './RowForm';

// A student enters an expected graduation date.
const MAX_YEARS_UNTIL_GRADUATION = 4;

export function ResumeEducationScreen({ route }) {
    const { t } = useTranslation('resume');
    const path = `education.${route.params.rowId}`;
    return (
        <RowForm path={path} title={t('sections.education')}>
            <DraftField path={`${path}.school`} placeholder={t('placeholders.school')} />
            <DraftField path={`${path}.major`} placeholder={t('placeholders.major')} />
            <PeriodFields path={path} futureYearCount={MAX_YEARS_UNTIL_GRADUATION} />
        </RowForm>
    );
}
