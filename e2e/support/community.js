// Arranges community content through the real API.
const { randomUUID } = require('node:crypto');
const { buildUniqueName } = require('./uniqueNames');

function createPost(account, overrides = {}) {
    return account.callApi('POST', '/posts', {
        clientId: randomUUID(),
        category: 'career',
        title: buildUniqueName('Night shift question'),
        body: 'How many late evenings a week are usual where you work?',
        ...overrides,
    });
}

function createComment(account, post, body) {
    return account.callApi('POST', `/posts/${post.id}/comments`, { clientId: randomUUID(), body });
}

async function reportAsNewUsers(accounts, post, userCount) {
    for (let index = 0; index < userCount; index += 1) {
        const reporter = await accounts.createUser();
        const report = { targetType: 'post', targetId: post.id, reason: 'spam' };
        await reporter.callApi('POST', '/reports', report);
    }
}

module.exports = { createComment, createPost, reportAsNewUsers };
