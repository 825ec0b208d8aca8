const { createPost } = require('./support/community');
const { test } = require('./support/fixtures');

test("the button on a shared post's page opens the post", async ({ app, accounts }) => {
    const account = await accounts.createUser();
    const post = await createPost(account);
    await app.launch(account);
    await app.page.goto(`/api/open/posts/${post.id}?language=en`);
    const link = await app.getControl('Open in the app', 'link').getAttribute('href');

    await app.page.goto(`/app.html?${new URLSearchParams({ link })}`);

    await app.expectText(post.body);
});
