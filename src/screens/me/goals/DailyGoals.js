import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { DeleteRecordSheet } from '../../../components/me/RecordDeletion';
import { AppIcon, InlineBanner, ListRow, ListSection, VStack } from '../../../components/ui';
import { useServices } from '../../../hooks/useServices';
import { selectDay, selectUnfinishedTitles } from '../../../store/journalSelectors';
import { joinDetails } from '../../../utils/formatting';
import { isGoalDone } from '../../../utils/goals';
import { getKstDate } from '../../../utils/kstDate';
import { DailyGoalSheet } from './DailyGoalSheet';
import { GoalRow } from './GoalRow';
import { useCelebration } from './useCelebration';

export function DailyGoals({ today }) {
    const { t } = useTranslation('me');
    const { journal } = useServices();
    const celebrateProgress = useCelebration();
    const { goals } = useSelector(state => selectDay(state, today));
    const unfinishedTitles = useSelector(state => selectUnfinishedTitles(state, today));
    const [openSheet, setOpenSheet] = useState(null);
    const [selectedGoal, setSelectedGoal] = useState(null);
    const doneCount = goals.filter(isGoalDone).length;
    const closeSheet = () => setOpenSheet(null);

    function addGoal(title) {
        const createdAt = new Date().toISOString();
        return journal.createRecord({
            kind: 'daily',
            title,
            date: getKstDate(createdAt),
            status: 'open',
            createdAt,
        });
    }

    async function copyUnfinishedGoals() {
        for (const title of unfinishedTitles) {
            await addGoal(title);
        }
    }

    function celebrateGoal() {
        celebrateProgress(doneCount + 1 === goals.length ? 'allGoalsDone' : 'goalChecked');
    }

    function editGoal(goal) {
        setSelectedGoal(goal);
        setOpenSheet('edit');
    }

    const progress =
        goals.length > 0 && t('goals.progress', { doneCount, totalCount: goals.length });
    return (
        <VStack gap="sm">
            <ListSection title={joinDetails(t('today'), progress)}>
                {goals.map(goal => (
                    <GoalRow
                        key={goal.id}
                        goal={goal}
                        onDone={celebrateGoal}
                        onEdit={() => editGoal(goal)}
                    />
                ))}
                <ListRow
                    leading={<AppIcon name="plus" size={24} color="brand" />}
                    title={t('goals.add')}
                    tone="brand"
                    hasChevron={false}
                    onPress={() => setOpenSheet('add')}
                />
            </ListSection>
            {unfinishedTitles.length > 0 && (
                <InlineBanner
                    tone="brand"
                    icon="history"
                    title={t('goals.unfinished')}
                    message={unfinishedTitles.join(', ')}
                    actionLabel={t('goals.copy')}
                    onAction={copyUnfinishedGoals}
                />
            )}
            <DailyGoalSheet isOpen={openSheet === 'add'} onSave={addGoal} onClose={closeSheet} />
            {selectedGoal && (
                <>
                    <DailyGoalSheet
                        key={selectedGoal.id}
                        goal={selectedGoal}
                        isOpen={openSheet === 'edit'}
                        onSave={title =>
                            journal.saveRecord(selectedGoal, { ...selectedGoal.content, title })
                        }
                        onDelete={() => setOpenSheet('delete')}
                        onClose={closeSheet}
                    />
                    <DeleteRecordSheet
                        record={selectedGoal}
                        isOpen={openSheet === 'delete'}
                        onClose={closeSheet}
                    />
                </>
            )}
        </VStack>
    );
}
