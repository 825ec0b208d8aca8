import { useTranslation } from 'react-i18next';
import { EbookRowLayout } from '../../../../components/ebooks/EbookRowLayout';
import { RatingStars } from '../../../../components/ebooks/RatingStars';
import { ReadingProgress } from '../../../../components/ebooks/ReadingProgress';
import { useShowEbook } from '../../../../components/ebooks/useShowEbook';
import { AppText, Badge, HStack, StatusLabel } from '../../../../components/ui';
import { formatDate, joinDetails } from '../../../../utils/formatting';
import { getKstDate } from '../../../../utils/kstDate';

const TONES_BY_STATUS = { want_to_read: 'neutral', reading: 'brand', finished: 'highlight' };

/** @param {{entry: import('../../../../services/generated/types').ReadingListItem}} props */
export function ReadingListRow({ entry }) {
    const { t } = useTranslation('ebooks');
    const showEbook = useShowEbook();
    const { ebook, status, finishedAt, noteCount, rating } = entry;
    return (
        <EbookRowLayout ebook={ebook} onPress={() => showEbook(ebook)}>
            <HStack gap="sm" isWrapping>
                <StatusLabel label={t(`ReadingStatus.${status}`)} tone={TONES_BY_STATUS[status]} />
                <AppText variant="caption">
                    {joinDetails(
                        finishedAt && formatDate(getKstDate(finishedAt)),
                        noteCount > 0 && t('notes.count', { count: noteCount }),
                    )}
                </AppText>
                {!ebook.isPublished && (
                    <Badge tone="caution" label={t('readingList.unavailable')} />
                )}
            </HStack>
            {status === 'reading' && <ReadingProgress percent={entry.progressPercent} />}
            {status === 'finished' && rating !== null && <RatingStars value={rating} />}
        </EbookRowLayout>
    );
}
