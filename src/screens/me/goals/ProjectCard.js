import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RejectionBanner } from '../../../components/me/RecordSyncStatus';
import {
    ActionButton,
    HStack,
    ListSection,
    ProgressMeter,
    TextButton,
    VStack,
} from '../../../components/ui';
import { useServices } from '../../../hooks/useServices';
import { createStyles, spacing } from '../../../theme';
import { addTouch, setCheckpointDone } from '../../../utils/goals';
import { getKstDate } from '../../../utils/kstDate';
import { CheckRow } from './CheckRow';
import { ProjectHeading } from './ProjectHeading';
import { TouchWeek } from './TouchWeek';
import { useCelebration } from './useCelebration';

export function ProjectCard({ project, today }) {
    const { t } = useTranslation('me');
    const styles = useStyles();
    const { journal } = useServices();
    const celebrateProgress = useCelebration();
    const { checkpoints, touches } = project.content;
    const doneIds = checkpoints.filter(({ done }) => done).map(({ id }) => id);
    // A checkpoint that is checked now stays in view, so that a wrong tap can be undone.
    const [collapsedIds, setCollapsedIds] = useState(doneIds);
    const visibleCheckpoints = checkpoints.filter(
        ({ id, done }) => !done || !collapsedIds.includes(id),
    );
    const collapsedCount = checkpoints.length - visibleCheckpoints.length;
    const isTouched = touches.includes(today);
    const progressText =
        checkpoints.length > 0
            ? t('projects.progress', { doneCount: doneIds.length, count: checkpoints.length })
            : null;

    async function touchProject() {
        await journal.updateRecord(project.id, content => addTouch(content, getKstDate()));
        celebrateProgress('projectTouched');
    }

    async function checkCheckpoint(checkpointId, isDone) {
        await journal.updateRecord(project.id, content =>
            setCheckpointDone(content, checkpointId, isDone),
        );
        if (isDone) {
            celebrateProgress('goalChecked');
        }
    }

    async function completeProject() {
        await journal.updateRecord(project.id, content => ({ ...content, status: 'done' }));
        celebrateProgress('projectDone');
    }

    return (
        <ListSection>
            <VStack gap="md" style={styles.summary}>
                <ProjectHeading project={project} progressText={progressText} today={today} />
                <RejectionBanner record={project} />
                {checkpoints.length > 0 && (
                    <ProgressMeter
                        progress={doneIds.length / checkpoints.length}
                        label={progressText}
                    />
                )}
                <TouchWeek touches={touches} today={today} />
                <ActionButton
                    label={t(isTouched ? 'projects.touched' : 'projects.touch')}
                    icon={isTouched ? 'check' : 'gesture-tap'}
                    variant="tinted"
                    size="medium"
                    isDisabled={isTouched}
                    onPress={touchProject}
                />
            </VStack>
            {visibleCheckpoints.map(({ id, title, done }) => (
                <CheckRow
                    key={id}
                    title={title}
                    isChecked={done}
                    onChange={isDone => checkCheckpoint(id, isDone)}
                />
            ))}
            <HStack
                gap="md"
                justify={collapsedCount > 0 ? 'space-between' : 'flex-end'}
                isWrapping
                style={styles.footer}
            >
                {collapsedCount > 0 && (
                    <TextButton
                        variant="secondary"
                        color="foregroundSecondary"
                        label={t('projects.showDone', { collapsedCount })}
                        onPress={() => setCollapsedIds([])}
                    />
                )}
                <TextButton
                    variant="secondary"
                    label={t('projects.complete')}
                    onPress={completeProject}
                />
            </HStack>
        </ListSection>
    );
}

const useStyles = createStyles(() => ({
    summary: { padding: spacing.lg },
    footer: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
}));
