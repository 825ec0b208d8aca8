// Lists what the latest AI fill found for fields that already had a value.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
    ActionButton,
    AppText,
    BottomSheet,
    InlineBanner,
    ListRow,
    ListSection,
} from '../../../../components/ui';
import { selectReview } from '../../../../store/resumeDraft';
import { joinDetails } from '../../../../utils/formatting';
import { formatYearMonth } from '../../../../utils/resumeFormatting';

export function UnusedValuesNotice() {
    const { t } = useTranslation('resume');
    const { unusedValues } = useSelector(selectReview);
    const [isOpen, setIsOpen] = useState(false);
    const closeSheet = () => setIsOpen(false);
    if (unusedValues.length === 0) {
        return null;
    }

    function formatValue({ field, value }) {
        if (value === true) {
            return t('review.yes');
        }
        return field === 'start' || field === 'end' ? formatYearMonth(value) : value;
    }

    return (
        <>
            <InlineBanner
                message={t('review.unused', { count: unusedValues.length })}
                actionLabel={t('view')}
                onAction={() => setIsOpen(true)}
            />
            <BottomSheet
                isOpen={isOpen}
                title={t('review.unusedTitle')}
                description={t('review.unusedDescription')}
                footer={<ActionButton label={t('actions.ok')} onPress={closeSheet} />}
                onClose={closeSheet}
            >
                <ListSection>
                    {unusedValues.map((unusedValue, index) => (
                        <ListRow
                            key={index}
                            title={joinDetails(
                                unusedValue.rowName,
                                t(`fields.${unusedValue.field}`),
                            )}
                        >
                            <AppText variant="secondary" selectable>
                                {formatValue(unusedValue)}
                            </AppText>
                        </ListRow>
                    ))}
                </ListSection>
            </BottomSheet>
        </>
    );
}
