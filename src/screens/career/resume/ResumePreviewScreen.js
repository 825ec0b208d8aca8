// The draft as a clinic would see it. Only a saved, complete résumé can be shared as a PDF.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ResumeView } from '../../../components/resume/ResumeView';
import {
    ActionButton,
    getVisibleData,
    InlineBanner,
    QueryContent,
    ScreenLayout,
    StatePlaceholder,
} from '../../../components/ui';
import { useGetResumeQuery } from '../../../services/generated/endpoints';
import { isEmptyDraft } from '../../../utils/resumeDraft';
import { useExperienceMonthCount } from './useExperienceMonthCount';
import { useResumeDraft } from './useResumeDraft';
import { useResumeStatus } from './useResumeStatus';
import { useShareResumePdf } from './useShareResumePdf';

function PreviewBody({ savedResume }) {
    const { t } = useTranslation('resume');
    const { draft } = useResumeDraft();
    const { status, description } = useResumeStatus(savedResume);
    const monthCount = useExperienceMonthCount(draft.experiences);
    if (isEmptyDraft(draft)) {
        return <StatePlaceholder tool="chart" title={t('preview.emptyTitle')} />;
    }
    return (
        <>
            {status === 'complete' ? (
                <InlineBanner tone="brand" icon="check-circle-outline" message={description} />
            ) : (
                <InlineBanner
                    tone="caution"
                    icon="pencil-outline"
                    title={t('preview.draftTitle')}
                    message={description}
                />
            )}
            <ResumeView resume={draft} experienceMonthCount={monthCount} />
        </>
    );
}

function PreviewFooter({ savedResume }) {
    const { t } = useTranslation('resume');
    const navigation = useNavigation();
    const { status } = useResumeStatus(savedResume);
    const sharePdf = useShareResumePdf(savedResume);
    if (status === 'complete') {
        return <ActionButton label={t('preview.share')} icon="export-variant" onPress={sharePdf} />;
    }
    return (
        <ActionButton label={t('preview.edit')} onPress={() => navigation.popTo('ResumeEditor')} />
    );
}

export function ResumePreviewScreen() {
    const { t } = useTranslation();
    const resumeQuery = useGetResumeQuery();
    const savedResume = getVisibleData(resumeQuery);
    return (
        <ScreenLayout
            title={t('actions.preview')}
            footer={savedResume && <PreviewFooter savedResume={savedResume} />}
        >
            <QueryContent query={resumeQuery}>
                {() => <PreviewBody savedResume={savedResume} />}
            </QueryContent>
        </ScreenLayout>
    );
}
