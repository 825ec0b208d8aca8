import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection } from '../../../components/ui';
import { useAdapters } from '../../../hooks/useAdapters';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import {
    useHideClinicMutation,
    useUnhideClinicMutation,
} from '../../../services/generated/endpoints';
import { showToast } from '../../../services/toast.service';
import { ReportPostingSheet } from './ReportPostingSheet';

export function ClinicActions({ posting }) {
    const { t } = useTranslation('career');
    const { links } = useAdapters();
    const [hideClinic] = useHideClinicMutation();
    const [unhideClinic] = useUnhideClinicMutation();
    const [isReporting, setIsReporting] = useState(false);
    const { clinicId, clinicPhone, isClinicHidden } = posting;

    const [callClinic] = useAsyncAction(() => links.dialNumber(clinicPhone));
    const [toggleHidden] = useAsyncAction(async () => {
        await (isClinicHidden ? unhideClinic : hideClinic)({ clinicId }).unwrap();
        showToast(t(isClinicHidden ? 'hidden.unhiddenToast' : 'hidden.hiddenToast'));
    });

    return (
        <>
            <ListSection>
                {clinicPhone ? (
                    <ListRow
                        icon="phone-outline"
                        title={t('detail.call')}
                        value={clinicPhone}
                        onPress={callClinic}
                    />
                ) : null}
                <ListRow
                    icon={isClinicHidden ? 'eye-outline' : 'eye-off-outline'}
                    title={t(isClinicHidden ? 'hidden.unhideClinic' : 'hidden.hideClinic')}
                    description={t('hidden.notTold')}
                    hasChevron={false}
                    onPress={toggleHidden}
                />
                <ListRow
                    icon="flag-outline"
                    title={t('detail.report')}
                    onPress={() => setIsReporting(true)}
                />
            </ListSection>
            <ReportPostingSheet
                postingId={posting.id}
                isOpen={isReporting}
                onClose={() => setIsReporting(false)}
            />
        </>
    );
}
