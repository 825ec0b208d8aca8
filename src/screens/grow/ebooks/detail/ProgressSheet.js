import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    ActionButton,
    AppText,
    BottomSheet,
    ChipGroup,
    HStack,
    IconButton,
    ProgressMeter,
    VStack,
} from '../../../../components/ui';
import { useAdapters } from '../../../../hooks/useAdapters';
import { useSetReadingProgressMutation } from '../../../../services/generated/endpoints';
import { showToast } from '../../../../services/toast.service';

const STEP_PERCENT = 5;
const PRESET_OPTIONS = [25, 50, 75, 100].map(value => ({ value, label: `${value}%` }));

function ProgressForm({ ebookId, savedPercent, onClose }) {
    const { t } = useTranslation('ebooks');
    const { haptics } = useAdapters();
    const [percent = savedPercent, setPercent] = useState();
    const [setReadingProgress] = useSetReadingProgressMutation();

    async function saveProgress() {
        const readingProgressRequest = { progressPercent: percent };
        await setReadingProgress({ ebookId, readingProgressRequest }).unwrap();
        if (percent === 100) {
            haptics.playSuccess();
        }
        showToast(t(percent === 100 ? 'progress.finished' : 'progress.saved'));
        onClose();
    }

    return (
        <>
            <HStack justify="space-between">
                <IconButton
                    icon="minus-circle-outline"
                    size={32}
                    label={t('progress.decrease', { step: STEP_PERCENT })}
                    isDisabled={percent === 0}
                    onPress={() => setPercent(Math.max(0, percent - STEP_PERCENT))}
                />
                <AppText variant="display" color="brand" isTabular aria-live="polite">
                    {percent}%
                </AppText>
                <IconButton
                    icon="plus-circle-outline"
                    size={32}
                    label={t('progress.increase', { step: STEP_PERCENT })}
                    isDisabled={percent === 100}
                    onPress={() => setPercent(Math.min(100, percent + STEP_PERCENT))}
                />
            </HStack>
            <ProgressMeter progress={percent / 100} label={t('progress.title')} height={10} />
            <VStack align="center">
                <ChipGroup options={PRESET_OPTIONS} value={percent} onChange={setPercent} />
            </VStack>
            <VStack gap="sm">
                <ActionButton
                    label={t(percent === 100 ? 'progress.finish' : 'progress.save')}
                    onPress={saveProgress}
                />
                <ActionButton
                    label={t('progress.later')}
                    variant="tinted"
                    tone="neutral"
                    onPress={onClose}
                />
            </VStack>
        </>
    );
}

/** Saving also adds ebook to the reading list, in which case entry is undefined. */
export function ProgressSheet({ isOpen, ebook, entry, onClose }) {
    const { t } = useTranslation('ebooks');
    return (
        <BottomSheet
            isOpen={isOpen}
            title={t('progress.question')}
            description={ebook.title}
            onClose={onClose}
        >
            <ProgressForm
                ebookId={ebook.id}
                savedPercent={entry?.progressPercent ?? 0}
                onClose={onClose}
            />
        </BottomSheet>
    );
}
