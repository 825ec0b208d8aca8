import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { BookmarkButton } from '../../../components/career/BookmarkButton';
import { ActionButton, ConfirmSheet, HStack, TextButton } from '../../../components/ui';
import { useAdapters } from '../../../hooks/useAdapters';
import { useCreateApplicationMutation } from '../../../services/generated/endpoints';
import { showToast } from '../../../services/toast.service';
import { selectDraftStatus } from '../../../store/resumeDraft';
import { createStyles, radii } from '../../../theme';
import { ApplyCaption } from './ApplyCaption';

function getButtonState(posting, applicationId) {
    if (applicationId) {
        return posting.isWithdrawn ? 'withdrawn' : 'applied';
    }
    return posting.status === 'closed' ? 'closed' : 'available';
}

/** @param {{posting: import('../../../services/generated/types').PostingDetail}} props */
export function ApplyFooter({ posting }) {
    const { t } = useTranslation('career');
    const navigation = useNavigation();
    const styles = useStyles();
    const { haptics } = useAdapters();
    const [createApplication, { data: createdApplication }] = useCreateApplicationMutation();
    const [isConfirming, setIsConfirming] = useState(false);
    const applicationId = posting.applicationId ?? createdApplication?.id;
    const buttonState = getButtonState(posting, applicationId);
    const draftStatus = useSelector(selectDraftStatus);
    const isResumeReady = !draftStatus && posting.missingRequirements.length === 0;
    const { clinicName } = posting;

    async function submitApplication() {
        const { error } = await createApplication({
            applicationRequest: { postingId: posting.id },
        });
        // A duplicate means that an earlier attempt arrived although its response did not.
        if (error && error.code !== 'duplicate_application') {
            throw error;
        }
        haptics.playSuccess();
        showToast(t('apply.sent', { clinicName }));
    }

    return (
        <>
            {buttonState === 'available' && (
                <ApplyCaption posting={posting} draftStatus={draftStatus} />
            )}
            {Boolean(applicationId) && (
                <HStack justify="center">
                    <TextButton
                        variant="caption"
                        label={t('apply.viewStatus')}
                        onPress={() => navigation.navigate('ApplicationDetail', { applicationId })}
                    />
                </HStack>
            )}
            <HStack gap="sm">
                <BookmarkButton postingId={posting.id} style={styles.bookmark} />
                <ActionButton
                    label={t(`apply.button.${buttonState}`)}
                    icon={buttonState === 'applied' ? 'check' : undefined}
                    isDisabled={buttonState !== 'available' || !isResumeReady}
                    onPress={
                        posting.isCurrentEmployer ? () => setIsConfirming(true) : submitApplication
                    }
                    style={styles.apply}
                />
            </HStack>
            <ConfirmSheet
                isOpen={isConfirming}
                title={t('apply.currentEmployer.title')}
                description={t('apply.currentEmployer.description', { clinicName })}
                confirmLabel={t('apply.currentEmployer.confirm')}
                onConfirm={submitApplication}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
}

const useStyles = createStyles(colors => ({
    bookmark: {
        width: 56,
        height: 52,
        borderWidth: 1,
        borderColor: colors.chipBorder,
        borderRadius: radii.button,
    },
    apply: { flex: 1 },
}));
