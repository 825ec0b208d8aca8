import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../../components/ui';
import { ApplicantList } from './ApplicantList';

export function PostingApplicantsScreen({ route }) {
    const { t } = useTranslation('recruiter');
    return (
        <ScreenLayout title={t('sections.applicants')} isScrollable={false}>
            <ApplicantList postingId={route.params.postingId} />
        </ScreenLayout>
    );
}
