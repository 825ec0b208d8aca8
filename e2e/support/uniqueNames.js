const { randomUUID } = require('node:crypto');

/** Returns prefix with a suffix that no other test uses. */
function buildUniqueName(prefix) {
    return `${prefix} ${randomUUID().slice(0, 6)}`;
}

module.exports = { buildUniqueName };
