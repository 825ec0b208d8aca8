import { createHash } from 'node:crypto';

/** Returns a deterministic source of random choices. */
export function createSeededRandom(seed) {
    let drawCount = 0;

    function drawInteger(limit) {
        drawCount += 1;
        return createHash('sha256').update(`${seed}/${drawCount}`).digest().readUInt32BE() % limit;
    }

    return {
        drawInteger,
        drawItem: items => items[drawInteger(items.length)],
        drawBoolean: percentage => drawInteger(100) < percentage,
    };
}
