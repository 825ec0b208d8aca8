const { createComment, createPost, reportAsNewUsers } = require('./support/community');
const { expect, test } = require('./support/fixtures');
const { buildUniqueName } = require('./support/uniqueNames');

async function openBoard(app, account) {
    await app.launch(account);
    await app.pressControl('Together', 'tab');
}

async function openPost(app, account, post) {
    await openBoard(app, account);
    await app.fillField('Search posts', post.title);
    await app.pressControl(new RegExp(post.title));
}

async function writePost(app, title, body) {
    await app.pressControl('Post');
    await app.pressControl('Clinical', 'radio');
    await app.fillField('Title', title);
    await app.fillField('Text', body);
}

test('a published post shows its markup as text and joins the board', async ({ app, accounts }) => {
    const title = buildUniqueName('Night shift question');
    const body = '<b>Gracey 11/12</b> or **13/14**?';
    await openBoard(app, await accounts.createUser());
    await writePost(app, title, body);

    await app.getControl('Publish').dblclick();

    await expect(app.getControl(title, 'heading')).toBeVisible();
    await app.expectText(body);
    await app.pressControl('Back');
    await expect(app.getControl(new RegExp(title))).toHaveCount(1);
});

test('a search in "My occupation" lists only the posts of that occupation', async ({
    app,
    accounts,
}) => {
    const student = await accounts.createUser({ occupation: 'student' });
    const topic = buildUniqueName('Topic');
    await createPost(student, { title: `${topic} student` });
    await createPost(await accounts.createUser(), { title: `${topic} hygienist` });
    await openBoard(app, student);
    await app.fillField('Search posts', topic);
    await app.expectText(`${topic} hygienist`);

    await app.pressControl('My occupation', 'radio');

    await expect(app.getText(`${topic} hygienist`)).toBeHidden();
    await app.expectText(`${topic} student`);
});

test('posting offline keeps the draft across a restart', async ({ app, accounts }) => {
    const title = buildUniqueName('Night shift question');
    await openBoard(app, await accounts.createUser());
    await writePost(app, title, 'Written on the subway.');
    await app.setControls({ network: 'offline' });

    await app.pressControl('Publish');
    await app.expectText("You're offline.");
    await app.setControls({ network: 'online' });
    await app.restart();
    await app.openScreen('NewPost');
    await app.pressControl('Publish');

    await expect(app.getControl(title, 'heading')).toBeVisible();
    await app.openScreen('NewPost');
    await expect(app.getControl('Title', 'textbox')).toHaveValue('');
});

test("a second user's comment arrives live", async ({ app, secondApp, accounts }) => {
    const author = await accounts.createUser();
    const post = await createPost(author);
    await openPost(app, author, post);
    await app.expectText('Be the first to comment.');
    await openPost(secondApp, await accounts.createUser(), post);

    await secondApp.fillField('Add a comment', 'Two, until nine.');
    await secondApp.pressControl('Send comment');

    await app.expectText('Two, until nine.');
    await app.expectText('1 comment');
    await expect(secondApp.getControl('Add a comment', 'textbox')).toHaveValue('');
});

test('a comment on a thread of several pages scrolls into view', async ({ app, accounts }) => {
    const author = await accounts.createUser();
    const post = await createPost(author);
    await Promise.all(
        Array.from({ length: 105 }, (_, index) => createComment(author, post, `Reply ${index}`)),
    );
    await openPost(app, author, post);

    await app.fillField('Add a comment', 'Thank you all.');
    await app.pressControl('Send comment');

    await expect(app.getControl('Add a comment', 'textbox')).toHaveValue('');
    await expect(app.getText('Thank you all.')).toBeInViewport();
});

test('an author edits and then deletes a post', async ({ app, accounts }) => {
    const author = await accounts.createUser();
    await openPost(app, author, await createPost(author));

    await app.pressControl('More');
    await app.pressControl('Edit post');
    await app.fillField('Text', 'Solved, thank you.');
    await app.pressControl('Save');
    await app.expectText(/edited/);
    await app.expectText('Solved, thank you.');
    await app.pressControl('More');
    await app.pressControl('Delete post');
    await app.pressControl('Delete');

    await app.expectText('No posts match');
});

test("three reports hide a post, and the admin's dismissal restores it", async ({
    app,
    secondApp: adminApp,
    accounts,
}) => {
    const author = await accounts.createUser();
    const post = await createPost(author);
    await reportAsNewUsers(accounts, post, 2);
    await openPost(app, await accounts.createUser(), post);

    await app.pressControl('More');
    await app.pressControl('Report');
    await app.pressControl('Spam or advertising', 'radio');
    await app.pressControl('Send report');
    await app.expectText("This post isn't available");
    await app.pressControl('Go to the board');
    await app.expectText('No posts match');

    await adminApp.launch(await accounts.signIn('admin'));
    await adminApp.openScreen('AdminReports');
    const card = adminApp.page.getByRole('article').filter({ hasText: post.title });
    await card.getByRole('button', { name: 'Dismiss' }).click();
    await expect(card).toBeHidden();
    await adminApp.pressControl('History', 'tab');
    await adminApp.expectText(`${author.user.nickname} · ${post.title}`);

    await app.pressControl('Clear search');
    await app.expectText(post.title);
});

test('a blocked author leaves the board until unblocked', async ({ app, accounts }) => {
    const author = await accounts.createUser();
    const post = await createPost(author);
    await openPost(app, await accounts.createUser(), post);

    await app.pressControl('More');
    await app.pressControl('Block author');
    await app.pressControl('Block');
    await app.expectText('No posts match');
    await app.openScreen('BlockedUsers');
    await app.pressControl(`Unblock, ${author.user.nickname}`);
    await app.pressControl('Go to the board');

    await app.expectText(post.title);
});
