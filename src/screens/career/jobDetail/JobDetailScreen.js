import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { PostingDescription } from '../../../components/career/PostingDescription';
import { PostingFacts } from '../../../components/career/PostingFacts';
import { PostingHeadline, PostingSkeleton } from '../../../components/career/PostingHeadline';
import {
    DetailRow,
    getVisibleData,
    IconButton,
    QueryContent,
    ScreenLayout,
} from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useOrigin } from '../../../hooks/useOrigin';
import { usePublicPages } from '../../../hooks/usePublicPages';
import { useRegions } from '../../../hooks/useRegions';
import {
    generatedApi,
    useGetPostingQuery,
    useGetSavedPostingIdsQuery,
} from '../../../services/generated/endpoints';
import { joinDetails } from '../../../utils/formatting';
import { calculateDistanceKm } from '../../../utils/geography';
import { formatDistance, formatPay } from '../../../utils/postingFormatting';
import { ApplyFooter } from './ApplyFooter';
import { ClinicActions } from './ClinicActions';
import { MatchCard } from './MatchCard';

function PostingBody({ posting }) {
    const { t } = useTranslation('career');
    const user = useCurrentUser();
    const origin = useOrigin();
    const { getRegionName, getFullRegionName } = useRegions();
    const distanceKm = calculateDistanceKm(origin, posting);
    return (
        <>
            <PostingFacts posting={posting}>
                <DetailRow
                    icon="map-marker-outline"
                    label={t('detail.distance')}
                    value={joinDetails(
                        formatDistance(distanceKm),
                        getFullRegionName(posting.region),
                    )}
                    note={
                        origin.isRegionCentre &&
                        t('fromRegionCentre', { region: getRegionName(user.region) })
                    }
                />
            </PostingFacts>
            <MatchCard posting={posting} distanceKm={distanceKm} />
            <PostingDescription posting={posting} />
            <ClinicActions posting={posting} />
        </>
    );
}

export function JobDetailScreen({ route }) {
    const { t } = useTranslation('career');
    const dispatch = useDispatch();
    const { shareAppLink } = usePublicPages();
    const postingQuery = useGetPostingQuery({ postingId: route.params.postingId });
    const posting = getVisibleData(postingQuery);
    useGetSavedPostingIdsQuery();

    // Only applicants are notified of a closing, so the lists can still show this posting as open.
    const isClosed = posting?.status === 'closed';
    useEffect(() => {
        if (isClosed) {
            dispatch(generatedApi.util.invalidateTags(['postings']));
        }
    }, [dispatch, isClosed]);

    const sharePosting = () =>
        shareAppLink(
            joinDetails(posting.clinicName, posting.title, formatPay(posting)),
            `postings/${posting.id}`,
        );

    return (
        <ScreenLayout
            actions={
                posting && (
                    <IconButton
                        icon="share-variant-outline"
                        label={t('actions.share')}
                        onPress={sharePosting}
                    />
                )
            }
            footer={posting && <ApplyFooter posting={posting} />}
            onRefresh={postingQuery.refetch}
        >
            {posting && <PostingHeadline posting={posting} isVerified={posting.isClinicVerified} />}
            <QueryContent query={postingQuery} skeleton={<PostingSkeleton />}>
                {() => <PostingBody posting={posting} />}
            </QueryContent>
        </ScreenLayout>
    );
}
