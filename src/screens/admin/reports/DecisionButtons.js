import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ConfirmSheet, HStack } from '../../../components/ui';
import { useDecideContentReportsMutation } from '../../../services/generated/endpoints';
import { showToast } from '../../../services/toast.service';
import { createStyles } from '../../../theme';

export function DecisionButtons({ targetType, targetId }) {
    const { t } = useTranslation('together');
    const styles = useStyles();
    const [decideReports] = useDecideContentReportsMutation();
    const [isUpholding, setIsUpholding] = useState(false);
    const upholdKey = targetType === 'post' ? 'moderation.uphold' : 'menu.hideComment';

    async function sendDecision(action) {
        await decideReports({ contentDecisionRequest: { targetType, targetId, action } }).unwrap();
        showToast(t(`ModerationAction.${action}`));
    }

    return (
        <>
            <HStack gap="sm" align="stretch">
                <ActionButton
                    label={t('moderation.dismiss')}
                    variant="outlined"
                    size="medium"
                    onPress={() => sendDecision('dismiss')}
                    style={styles.button}
                />
                <ActionButton
                    label={t(`${upholdKey}.label`)}
                    variant="tinted"
                    tone="critical"
                    size="medium"
                    onPress={() => setIsUpholding(true)}
                    style={styles.button}
                />
            </HStack>
            <ConfirmSheet
                isOpen={isUpholding}
                title={t(`${upholdKey}.title`)}
                description={t(`${upholdKey}.description`)}
                confirmLabel={t(`${upholdKey}.confirm`)}
                isDestructive
                onConfirm={() => sendDecision('uphold')}
                onClose={() => setIsUpholding(false)}
            />
        </>
    );
}

const useStyles = createStyles(() => ({
    button: { flex: 1 },
}));
