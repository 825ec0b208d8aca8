// Career › Résumé: whether the user can apply, what is missing, and the ways to fill it in.
import { useTranslation } from 'react-i18next';
import { QueryContent, ScrollBody, SkeletonCard, SkeletonSections } from '../../../components/ui';
import { useGetResumeQuery } from '../../../services/generated/endpoints';
import { isEmptyDraft } from '../../../utils/resumeDraft';
import { FillSection } from './fill/FillSection';
import { FillStatusBanner } from './fill/FillStatusBanner';
import { EmptyResumeCard } from './overview/EmptyResumeCard';
import { ResumeOutline } from './overview/ResumeOutline';
import { ResumeStatusCard } from './overview/ResumeStatusCard';
import { useResumeDraft } from './useResumeDraft';

const SKELETON = (
    <SkeletonSections rowCounts={[5]}>
        <SkeletonCard blockHeights={[52, 44]} />
    </SkeletonSections>
);

function ResumeOverview({ savedResume }) {
    const { t } = useTranslation('resume');
    const { draft, hasChanges } = useResumeDraft();
    if (isEmptyDraft(draft) && !hasChanges) {
        return (
            <>
                <EmptyResumeCard />
                <ResumeOutline title={t('overview.writeYourself')} savedResume={savedResume} />
            </>
        );
    }
    return (
        <>
            <ResumeStatusCard savedResume={savedResume} />
            <ResumeOutline title={t('overview.contents')} savedResume={savedResume} />
            <FillSection />
        </>
    );
}

export function ResumeSection() {
    const resumeQuery = useGetResumeQuery();
    return (
        <ScrollBody onRefresh={resumeQuery.refetch}>
            <FillStatusBanner />
            <QueryContent query={resumeQuery} skeleton={SKELETON}>
                {savedResume => <ResumeOverview savedResume={savedResume} />}
            </QueryContent>
        </ScrollBody>
    );
}
