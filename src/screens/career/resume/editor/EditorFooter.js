import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ActionButton, AppText, HStack } from '../../../../components/ui';
import { showToast } from '../../../../services/toast.service';
import { saveDraft } from '../../../../store/resumeDraft';
import { createStyles } from '../../../../theme';
import { findNextMarkedPath, getItemPath } from '../../../../utils/resumeDraft';
import { useResumeDraft } from '../useResumeDraft';
import { useResumeStatus } from '../useResumeStatus';

export function EditorFooter({ savedResume, onScrollTo }) {
    const { t } = useTranslation('resume');
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const styles = useStyles();
    const { draft, hasChanges } = useResumeDraft();
    const { status, description } = useResumeStatus(savedResume);
    const visitedPathRef = useRef(null);

    function scrollToNextMark() {
        visitedPathRef.current = findNextMarkedPath(draft, visitedPathRef.current);
        onScrollTo(visitedPathRef.current);
    }

    async function saveResume() {
        try {
            const resume = await dispatch(saveDraft());
            showToast(t('editor.saved'));
            if (resume.complete && navigation.isFocused()) {
                navigation.goBack();
            }
        } catch (error) {
            const [invalidPath] = Object.keys(error.fields ?? {});
            if (invalidPath) {
                onScrollTo(getItemPath(invalidPath));
            }
            throw error;
        }
    }

    return (
        <>
            <AppText variant="caption" align="center" aria-live="polite">
                {description}
            </AppText>
            <HStack gap="sm">
                {status === 'review' && (
                    <ActionButton
                        label={t('actions.next')}
                        accessibilityLabel={t('review.nextLabel')}
                        icon="arrow-down"
                        variant="tinted"
                        tone="caution"
                        onPress={scrollToNextMark}
                    />
                )}
                <ActionButton
                    label={t('actions.save')}
                    isDisabled={!hasChanges}
                    onPress={saveResume}
                    style={styles.save}
                />
            </HStack>
        </>
    );
}

const useStyles = createStyles(() => ({
    save: { flex: 1 },
}));
