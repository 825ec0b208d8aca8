import { useTranslation } from 'react-i18next';
import { AppIcon, AppText, HStack, VStack } from '../../../components/ui';
import { joinDetails } from '../../../utils/formatting';
import { getDueDate, isGoalDone } from '../../../utils/goals';

const ICONS_BY_STATE = { done: 'check-circle', open: 'circle-outline', touched: 'gesture-tap' };

function GoalLine({ goal, date, isProminent }) {
    const { t } = useTranslation('me');
    const { kind, status, title } = goal.content;
    const isDue = getDueDate(goal) === date;
    const note = kind === 'project' && t(isDue ? 'projects.deadline' : 'projects.touch');
    const text = joinDetails(title, note);
    return (
        <HStack
            gap="sm"
            accessible
            aria-label={joinDetails(text, isDue && t(`GoalStatus.${status}`))}
        >
            <AppIcon
                name={ICONS_BY_STATE[isDue ? status : 'touched']}
                size={isProminent ? 24 : 18}
                color={isDue && !isGoalDone(goal) ? 'inputBorder' : 'brand'}
            />
            <VStack isFlexible>
                <AppText variant={isProminent ? 'body' : 'secondary'}>{text}</AppText>
            </VStack>
        </HStack>
    );
}

/** The daily goals of a page's day, and the projects that were touched or due on it. */
export function DayGoals({ page }) {
    const goals = [...page.goals, ...page.projects];
    if (goals.length === 0) {
        return null;
    }
    return (
        <VStack gap={page.entry ? 'xs' : 'md'}>
            {goals.map(goal => (
                <GoalLine key={goal.id} goal={goal} date={page.date} isProminent={!page.entry} />
            ))}
        </VStack>
    );
}
