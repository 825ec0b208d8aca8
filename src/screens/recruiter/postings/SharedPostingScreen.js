import { useTranslation } from 'react-i18next';
import { PostingDescription } from '../../../components/career/PostingDescription';
import { PostingFacts } from '../../../components/career/PostingFacts';
import { PostingHeadline, PostingSkeleton } from '../../../components/career/PostingHeadline';
import {
    ActionButton,
    getVisibleData,
    InlineBanner,
    QueryContent,
    ScreenLayout,
} from '../../../components/ui';
import { useGetSharedPostingQuery } from '../../../services/generated/endpoints';

/** Any clinic's posting, read-only. A recruiter reaches it through a shared link. */
export function SharedPostingScreen({ navigation, route }) {
    const { t } = useTranslation('recruiter');
    const { postingId } = route.params;
    const postingQuery = useGetSharedPostingQuery({ postingId });
    const posting = getVisibleData(postingQuery);
    const manageButton = (
        <ActionButton
            label={t('shared.manage')}
            onPress={() => navigation.replace('ClinicPosting', { postingId })}
        />
    );
    return (
        <ScreenLayout
            title={t('shared.title')}
            footer={posting?.isOwn && manageButton}
            onRefresh={postingQuery.refetch}
        >
            {posting && <PostingHeadline posting={posting} isVerified={posting.isClinicVerified} />}
            <QueryContent query={postingQuery} skeleton={<PostingSkeleton />}>
                {({ isOwn }) => (
                    <>
                        <InlineBanner
                            icon="eye-outline"
                            message={t(isOwn ? 'shared.ownNotice' : 'shared.readOnlyNotice')}
                        />
                        <PostingFacts posting={posting} />
                        <PostingDescription posting={posting} />
                    </>
                )}
            </QueryContent>
        </ScreenLayout>
    );
}
