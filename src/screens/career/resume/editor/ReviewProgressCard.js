import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppIcon, AppText, Card, HStack, ProgressMeter, VStack } from '../../../../components/ui';
import { selectReview } from '../../../../store/resumeDraft';
import { ScrollTarget } from '../ScrollTarget';
import { useResumeDraft } from '../useResumeDraft';

export function ReviewProgressCard() {
    const { t } = useTranslation('resume');
    const { draft } = useResumeDraft();
    const { itemsByPath } = useSelector(selectReview);
    // A mark that another device saved has no review notes on this one.
    const total = new Set([...Object.keys(itemsByPath), ...draft.autoFilled]).size;
    if (total === 0) {
        return null;
    }
    const checked = total - draft.autoFilled.length;
    const progressText = t('review.progress', { checked, total });
    return (
        <ScrollTarget path="review">
            <Card gap="sm">
                <HStack gap="sm">
                    <AppIcon name="file-document-check-outline" color="brand" />
                    <VStack isFlexible>
                        <AppText variant="title">{t('review.filled', { count: total })}</AppText>
                    </VStack>
                    <AppText variant="secondary">{progressText}</AppText>
                </HStack>
                <ProgressMeter label={progressText} progress={checked / total} />
            </Card>
        </ScrollTarget>
    );
}
