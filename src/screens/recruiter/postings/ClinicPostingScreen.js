import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/app/ButtonRow';
import { PostingDescription } from '../../../components/career/PostingDescription';
import { PostingFacts } from '../../../components/career/PostingFacts';
import { PostingHeadline, PostingSkeleton } from '../../../components/career/PostingHeadline';
import {
    ActionButton,
    getVisibleData,
    IconButton,
    InlineBanner,
    QueryContent,
    ScreenLayout,
    VStack,
} from '../../../components/ui';
import { usePublicPages } from '../../../hooks/usePublicPages';
import { useGetClinicPostingQuery } from '../../../services/generated/endpoints';
import { joinDetails } from '../../../utils/formatting';
import { StageCounts } from '../applicants/StageCounts';
import { ClosePostingSheet } from './ClosePostingSheet';

function PostingActions({ posting }) {
    const { t } = useTranslation('recruiter');
    const navigation = useNavigation();
    const [isClosing, setIsClosing] = useState(false);
    const params = { postingId: posting.id };
    return (
        <>
            {posting.status === 'open' ? (
                <ButtonRow>
                    <ActionButton
                        label={t('closing.close.open')}
                        variant="outlined"
                        onPress={() => setIsClosing(true)}
                    />
                    <ActionButton
                        label={t('actions.edit')}
                        onPress={() => navigation.navigate('EditPosting', params)}
                    />
                </ButtonRow>
            ) : (
                <ActionButton
                    label={t('postings.repost')}
                    onPress={() => navigation.navigate('Repost', params)}
                />
            )}
            <ClosePostingSheet
                purpose="close"
                posting={posting}
                isOpen={isClosing}
                onClose={() => setIsClosing(false)}
            />
        </>
    );
}

function ApplicantOverview({ posting }) {
    const { t } = useTranslation('recruiter');
    const navigation = useNavigation();
    const [isNotifying, setIsNotifying] = useState(false);
    return (
        <VStack gap="sm">
            {posting.status === 'closed' && posting.waitingCount > 0 && (
                <InlineBanner
                    tone="caution"
                    icon="account-clock-outline"
                    message={t('closing.waiting', { count: posting.waitingCount })}
                    actionLabel={t('closing.notify.open')}
                    onAction={() => setIsNotifying(true)}
                />
            )}
            <StageCounts counts={posting.applicantCounts} />
            <ActionButton
                label={t('postings.viewApplicants')}
                icon="account-multiple-outline"
                variant="outlined"
                size="medium"
                onPress={() => navigation.navigate('PostingApplicants', { postingId: posting.id })}
            />
            <ClosePostingSheet
                purpose="notify"
                posting={posting}
                isOpen={isNotifying}
                onClose={() => setIsNotifying(false)}
            />
        </VStack>
    );
}

/** @param {{posting: import('../../../services/generated/types').ClinicPosting}} props */
function PostingBody({ posting }) {
    const { t } = useTranslation('recruiter');
    return (
        <>
            {posting.removalReason ? (
                <InlineBanner
                    tone="critical"
                    icon="flag-outline"
                    title={t('postings.removedNotice')}
                    message={t(`PostingReportReason.${posting.removalReason}`)}
                />
            ) : null}
            <ApplicantOverview posting={posting} />
            <PostingFacts posting={posting} />
            <PostingDescription posting={posting} />
        </>
    );
}

/** One of the recruiter's own postings. */
export function ClinicPostingScreen({ route }) {
    const { t } = useTranslation('recruiter');
    const { shareAppLink } = usePublicPages();
    const postingQuery = useGetClinicPostingQuery({ postingId: route.params.postingId });
    const posting = getVisibleData(postingQuery);
    const sharePosting = () =>
        shareAppLink(joinDetails(posting.clinicName, posting.title), `postings/${posting.id}`);
    const shareButton = (
        <IconButton
            icon="share-variant-outline"
            label={t('actions.share')}
            onPress={sharePosting}
        />
    );
    return (
        <ScreenLayout
            title={t('postings.detailTitle')}
            actions={posting?.status === 'open' && shareButton}
            footer={posting && <PostingActions posting={posting} />}
            onRefresh={postingQuery.refetch}
        >
            {posting && <PostingHeadline posting={posting} isVerified />}
            <QueryContent query={postingQuery} skeleton={<PostingSkeleton />}>
                {() => <PostingBody posting={posting} />}
            </QueryContent>
        </ScreenLayout>
    );
}
