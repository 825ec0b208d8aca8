import { getKstTime } from '../../../utils/kstDate';

const LOW_METER_LIMIT = 30;
const HIGH_METER_LIMIT = 70;

/** Returns "low", "medium" or "high" for a hunger or affection value. */
export function getMeterLevel(value) {
    if (value < LOW_METER_LIMIT) {
        return 'low';
    }
    return value < HIGH_METER_LIMIT ? 'medium' : 'high';
}

export function getDayPeriod(now) {
    const time = getKstTime(now);
    if (time < '06:00' || time >= '23:00') {
        return 'night';
    }
    if (time < '12:00') {
        return 'morning';
    }
    return time < '18:00' ? 'afternoon' : 'evening';
}

const REACTION_EXPRESSIONS = { fed: 'chewing', petted: 'loving' };

/** Returns the character's face and what it says. reactionKey is the current speech, if any. */
export function getCharacterPose({ character, reactionKey, now }) {
    if (reactionKey) {
        return { expression: REACTION_EXPRESSIONS[reactionKey] ?? 'happy', speechKey: reactionKey };
    }
    if (character && getMeterLevel(character.hunger) === 'low') {
        return { expression: 'worried', speechKey: 'hungry' };
    }
    const period = getDayPeriod(now);
    return { expression: period === 'night' ? 'sleepy' : 'idle', speechKey: period };
}

export function countCooldownMinutes({ nextFeedAt }, now) {
    return nextFeedAt ? Math.max(0, Math.ceil((Date.parse(nextFeedAt) - now) / 60000)) : 0;
}
