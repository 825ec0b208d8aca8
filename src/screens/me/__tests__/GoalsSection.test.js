import { act, screen } from '@testing-library/react-native';
import { buildDailyGoal, buildProject } from '../../../__tests__/support/journalData';
import { pressControl } from '../../../__tests__/support/pressControl';
import { renderMeTab } from '../../../__tests__/support/renderJournal';
import { navigationRef } from '../../../navigation/navigationRef';
import { getKstDate, shiftDate } from '../../../utils/kstDate';

const renderGoals = (...contents) => renderMeTab({ section: 'goals', contents });

test.each([
    ['open', 'One more done!'],
    ['done', 'All done for today!'],
])('checking a goal while the other is %s says "%s"', async (status, expectedSpeech) => {
    await renderGoals(buildDailyGoal(), buildDailyGoal({ title: 'Read', status }));

    await pressControl('Floss', 'checkbox');

    expect(await screen.findByText(expectedSpeech)).toBeOnTheScreen();
});

test("copies yesterday's unfinished goal to today", async () => {
    await renderGoals(buildDailyGoal({ date: shiftDate(getKstDate(), -1) }));

    await pressControl('Copy to today');

    expect(await screen.findByRole('checkbox', { name: 'Floss' })).not.toBeChecked();
});

test('a project can be touched once a day', async () => {
    await renderGoals(buildProject());

    await pressControl('Daily touch');

    expect(await screen.findByRole('button', { name: 'Touched today' })).toBeDisabled();
});

test('checking a checkpoint advances the progress', async () => {
    await renderGoals(
        buildProject({ checkpoints: [{ id: 'a', title: 'Mock exam', done: false }] }),
    );

    await pressControl('Mock exam', 'checkbox');

    expect(await screen.findByText(/1 of 1 checkpoint/)).toBeOnTheScreen();
});

test('completing a project is celebrated with a bubble and a haptic', async () => {
    const { adapters } = await renderGoals(buildProject());

    await pressControl('Complete project');

    expect(await screen.findByText('You did it! So proud!')).toBeOnTheScreen();
    expect(adapters.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test('a project can start from a prefilled title', async () => {
    await renderGoals();
    await act(async () => navigationRef.navigate('ProjectEditor', { title: 'Read Periodontics' }));

    await pressControl('In 14 days', 'radio');
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: /Read Periodontics/ })).toHaveTextContent(
        /D-14/,
    );
});
