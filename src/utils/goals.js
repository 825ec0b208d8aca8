export const MAX_LEVEL = 5;

export const isGoalDone = goal => goal.content.status === 'done';

/** A daily goal is due on its date, and a project on its deadline. */
export const getDueDate = goal => goal.content.date ?? goal.content.deadline;

/** Returns the achievement of the goals due in a period. level is null if there are none. */
export function calculateAchievement(goals) {
    const doneCount = goals.filter(isGoalDone).length;
    if (goals.length === 0) {
        return { level: null, percentage: null };
    }
    return {
        level: Math.max(1, Math.ceil((doneCount * MAX_LEVEL) / goals.length)),
        percentage: Math.floor((doneCount * 100) / goals.length),
    };
}

export function addTouch(project, date) {
    return { ...project, touches: [...new Set([...project.touches, date])].sort() };
}

export function setCheckpointDone(project, checkpointId, done) {
    const checkpoints = project.checkpoints.map(checkpoint =>
        checkpoint.id === checkpointId ? { ...checkpoint, done } : checkpoint,
    );
    return { ...project, checkpoints };
}
