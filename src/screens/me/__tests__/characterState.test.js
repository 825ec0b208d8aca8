import { buildKstInstant } from '../../../utils/kstDate';
import { getCharacterPose } from '../home/characterState';

test.each([
    [50, '12:00', undefined, 'idle'],
    [25, '12:00', undefined, 'worried'],
    [50, '23:00', undefined, 'sleepy'],
    [25, '23:00', 'fed', 'chewing'],
])('hunger=%i at %s with reaction=%s looks %s', (hunger, time, reactionKey, expectedExpression) => {
    const now = buildKstInstant('2027-01-09', time);

    expect(getCharacterPose({ character: { hunger }, reactionKey, now }).expression).toBe(
        expectedExpression,
    );
});
