import { useTranslation } from 'react-i18next';
import { PendingBadge, RejectionBanner } from '../../../components/me/RecordSyncStatus';
import { IconButton } from '../../../components/ui';
import { useServices } from '../../../hooks/useServices';
import { isGoalDone } from '../../../utils/goals';
import { CheckRow } from './CheckRow';

/** Toggles the status of a daily goal or a project, and calls onDone once it is checked. */
export function GoalRow({ goal, onDone, onEdit }) {
    const { t } = useTranslation('me');
    const { journal } = useServices();
    const { title } = goal.content;

    async function changeStatus(isDone) {
        const status = isDone ? 'done' : 'open';
        await journal.updateRecord(goal.id, content => ({ ...content, status }));
        if (isDone) {
            onDone?.();
        }
    }

    return (
        <>
            <CheckRow title={title} isChecked={isGoalDone(goal)} onChange={changeStatus}>
                <PendingBadge record={goal} />
                <IconButton
                    icon="dots-horizontal"
                    size={20}
                    color="foregroundTertiary"
                    label={t('goals.edit', { title })}
                    onPress={onEdit}
                />
            </CheckRow>
            <RejectionBanner record={goal} />
        </>
    );
}
