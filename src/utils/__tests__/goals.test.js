import { addTouch, calculateAchievement } from '../goals';

test.each([
    [0, 0, null],
    [0, 4, 1],
    [1, 5, 1],
    [3, 5, 3],
    [3, 4, 4],
    [9, 15, 3],
    [4, 4, 5],
])('%i of %i goals done is level %s', (doneCount, goalCount, expectedLevel) => {
    const goals = Array.from({ length: goalCount }, (_, index) => ({
        content: { status: index < doneCount ? 'done' : 'open' },
    }));

    expect(calculateAchievement(goals).level).toBe(expectedLevel);
});

test('a second touch on one day adds nothing', () => {
    expect(addTouch({ touches: ['2027-01-09'] }, '2027-01-09').touches).toEqual(['2027-01-09']);
});
