// The résumé snapshot that a clinic holds for one application.
import { useTranslation } from 'react-i18next';
import { ResumeView } from '../../../components/resume/ResumeView';
import { QueryContent, ScreenLayout, StatePlaceholder } from '../../../components/ui';
import { useGetApplicationQuery } from '../../../services/generated/endpoints';

export function SentResumeScreen({ route }) {
    const { t } = useTranslation('career');
    const applicationQuery = useGetApplicationQuery({ applicationId: route.params.applicationId });
    return (
        <ScreenLayout title={t('applications.sentResume')}>
            <QueryContent query={applicationQuery}>
                {({ resumeSnapshot }) =>
                    resumeSnapshot ? (
                        <ResumeView resume={resumeSnapshot} />
                    ) : (
                        <StatePlaceholder title={t('applications.resumeErased')} />
                    )
                }
            </QueryContent>
        </ScreenLayout>
    );
}
