const { buildDailyGoal, buildEntry } = require('../src/__tests__/support/journalData');
const { buildKstInstant, getKstDate, shiftDate } = require('../src/utils/kstDate');
const { expect, test } = require('./support/fixtures');
const { addTwoPhotos, fetchContents, uploadRecords } = require('./support/journal');

const TODAY = getKstDate();
// In Los Angeles this is still the previous day.
const EARLY_MORNING = buildKstInstant(TODAY, '00:30');

const getEntryField = app => app.getControl('Your line', 'textbox');
const getFeedPage = (app, text) => app.page.getByRole('article').filter({ hasText: text });
const fetchTexts = async account => (await fetchContents(account)).map(({ text }) => text).sort();

async function launchMeTab({ app, accounts }, contents = []) {
    const account = await accounts.createUser();
    await uploadRecords(account, contents);
    await app.launch(account);
    await app.pressControl('Me', 'tab');
    return account;
}

async function startEntry(app, text) {
    await app.pressControl("Write today's line");
    await app.fillField('Your line', text);
}

async function editEntry(app, text) {
    await app.pressControl('Edit entry');
    await app.fillField('Your line', text);
    await app.pressControl('Save');
}

async function dragPointer(page, [startX, startY], [endX, endY]) {
    await page.mouse.move(startX, startY);
    await page.mouse.down();
    await page.mouse.move(endX, endY, { steps: 10 });
    await page.mouse.up();
}

for (const timezoneId of ['Asia/Seoul', 'America/Los_Angeles']) {
    test.describe(`with the device in ${timezoneId}`, () => {
        test.use({ timezoneId });
        test.beforeEach(({ page }) => page.clock.setSystemTime(EARLY_MORNING));

        test('acceptance 8: Save & next clears the editor, shows the bubble and adds to the feed', async ({
            app,
            accounts,
        }) => {
            await launchMeTab({ app, accounts });
            await startEntry(app, 'First scaling of the year');
            await app.pressControl('Tired', 'radio');
            await addTwoPhotos(app);

            await app.pressControl('Save & next');

            await app.expectText('Nice record!');
            await expect(getEntryField(app)).toHaveValue('');
            await app.expectText('0 / 4');
            await app.pressControl('Close');
            await app.pressControl('Feed', 'tab');
            const feedPage = getFeedPage(app, 'First scaling of the year');
            await expect(feedPage).toContainText('😴');
            await expect(feedPage.locator('img')).toHaveCount(2);
        });

        test('acceptance 9: an edit from the card shows the new text and an updated time', async ({
            app,
            accounts,
        }) => {
            const createdAt = buildKstInstant(TODAY, '00:05');
            await launchMeTab({ app, accounts }, [buildEntry({ createdAt })]);
            await app.pressControl('Feed', 'tab');

            await editEntry(app, 'A busy day after all');

            await expect(getFeedPage(app, 'A busy day after all')).toContainText(
                /00:05 · Edited 00:3\d/,
            );
        });

        test('acceptance 10: a project due in 3 days shows D-3', async ({ app, accounts }) => {
            await launchMeTab({ app, accounts });
            await app.pressControl('Goals', 'tab');
            await app.pressControl('New project');
            await app.fillField('Project name', 'Claims exam');
            await app.pickDateTime('Deadline', shiftDate(TODAY, 3));

            await app.pressControl('Save');

            await app.expectText('D-3');
        });

        test('acceptance 11: 3 of 4 goals done in a week show level 4', async ({
            app,
            accounts,
        }) => {
            const titles = ['Quiz', 'Read', 'Stretch'];
            await launchMeTab(
                { app, accounts },
                titles.map(title => buildDailyGoal({ title, date: TODAY })),
            );
            await app.pressControl('Goals', 'tab');
            await app.pressControl('Add a goal');
            await app.fillField("Today's goal", 'Floss');
            await app.pressControl('Add');

            for (const title of titles) {
                await app.pressControl(title, 'checkbox');
            }
            await app.pressControl('Feed', 'tab');

            await expect(app.page.getByLabel('Week · 75%, Lv.4')).toBeVisible();
        });

        test('acceptance 12: an entry saved offline is pending and syncs after reconnecting', async ({
            app,
            accounts,
        }) => {
            const account = await launchMeTab({ app, accounts });
            await app.setControls({ network: 'offline' });
            await startEntry(app, 'Written on the plane');
            await app.pressControl('Save');
            await app.pressControl('Feed', 'tab');
            await app.expectText('Pending');

            await app.setControls({ network: 'online' });

            await expect(app.getText('Pending')).toBeHidden();
            expect(await fetchContents(account)).toMatchObject([
                { text: 'Written on the plane', date: TODAY },
            ]);
        });
    });
}

test('an offline entry and its photos survive a restart and reach a new phone', async ({
    app,
    secondApp,
    accounts,
}) => {
    const account = await launchMeTab({ app, accounts });
    await app.setControls({ network: 'offline' });
    await startEntry(app, 'Team dinner');
    await addTwoPhotos(app);
    await app.pressControl('Save');
    await app.expectText('Write another line');

    await app.restart();
    await app.setControls({ network: 'online' });
    await expect.poll(() => fetchTexts(account)).toEqual(['Team dinner']);
    await secondApp.launch(account);
    await secondApp.openScreen('JournalFeed');

    await expect(getFeedPage(secondApp, 'Team dinner').locator('img')).toHaveCount(2);
});

test('conflicting edits on two phones keep both texts', async ({ app, secondApp, accounts }) => {
    const account = await launchMeTab({ app, accounts }, [buildEntry()]);
    await app.pressControl('Feed', 'tab');
    await app.expectText('A calm day');
    await app.setControls({ network: 'offline' });
    await editEntry(app, 'From the phone');
    await secondApp.launch(account);
    await secondApp.openScreen('JournalFeed');
    await editEntry(secondApp, 'From the tablet');

    await app.setControls({ network: 'online' });

    await expect.poll(() => fetchTexts(account)).toEqual(['From the phone', 'From the tablet']);
});

test('an unsaved line survives a restart', async ({ app, accounts }) => {
    await launchMeTab({ app, accounts });
    await startEntry(app, 'Half a thought');
    await addTwoPhotos(app);

    await app.restart();
    await app.openScreen('EntryEditor');

    await expect(getEntryField(app)).toHaveValue('Half a thought');
});

test('stickers are inserted at the cursor, and typing continues after them', async ({
    app,
    accounts,
}) => {
    const account = await launchMeTab({ app, accounts });
    await startEntry(app, 'ac');
    await getEntryField(app).press('ArrowLeft');

    await app.pressControl('Stickers');
    await app.pressControl('Happy Hayani');
    await app.pressControl('Sleepy Hayani');
    await app.pressControl('Keyboard');
    await app.page.keyboard.type('b');
    await app.pressControl('Save');

    const stickers = ['hayani-happy', 'hayani-sleepy'].map(id => ({ id, offset: 1 }));
    await expect.poll(() => fetchContents(account)).toMatchObject([{ text: 'abc', stickers }]);
});

test('an undecodable photo gets a message and the text is kept', async ({ app, accounts }) => {
    await launchMeTab({ app, accounts });
    await startEntry(app, 'Keep me');

    await app.pickFiles('Add photos', {
        name: 'a.jpg',
        mimeType: 'image/jpeg',
        buffer: Buffer.from('ftypheic'),
    });

    await app.expectText("Couldn't read this image. Choose a JPEG or PNG.");
    await expect(getEntryField(app)).toHaveValue('Keep me');
});

test('the calendar jumps the feed to a day', async ({ app, accounts }) => {
    const entries = Array.from({ length: 60 }, (_, index) =>
        buildEntry({
            text: `Day ${index + 1}.`,
            createdAt: buildKstInstant(shiftDate('2026-03-01', index), '20:00'),
        }),
    );
    await launchMeTab({ app, accounts }, entries);
    await app.pressControl('Feed', 'tab');
    await app.expectText('April 2026');

    await app.pressControl('Calendar');
    await app.pressControl('Previous month');
    await app.pressControl('Thursday, 5 March, Good');

    await expect(getFeedPage(app, 'Day 5.')).toBeInViewport({ ratio: 0.99 });
    await app.expectText('March 2026');
});

test.describe('the photo viewer', () => {
    const getPhoto = (app, number) => app.page.getByLabel(`Photo ${number}`, { exact: true });
    const getZoomScale = async app =>
        (await getPhoto(app, 1).boundingBox()).width / app.page.viewportSize().width;

    test.use({ hasTouch: true });
    test.beforeEach(async ({ app, accounts }) => {
        await launchMeTab({ app, accounts });
        await startEntry(app, 'Two photos');
        await addTwoPhotos(app);
        await app.pressControl('Open photo 1');
        await getPhoto(app, 1).waitFor();
    });

    test('zooms on a double tap', async ({ app }) => {
        await app.page.mouse.dblclick(200, 400);

        await expect.poll(() => getZoomScale(app)).toBeCloseTo(2.5);
    });

    test('zooms on a pinch', async ({ app, context }) => {
        const devTools = await context.newCDPSession(app.page);

        for (let distance = 30; distance <= 150; distance += 10) {
            const touchPoints = [-distance, distance].map((offset, id) => ({
                id,
                x: 195 + offset,
                y: 400,
            }));
            await devTools.send('Input.dispatchTouchEvent', {
                type: distance === 30 ? 'touchStart' : 'touchMove',
                touchPoints,
            });
        }
        await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

        await expect.poll(() => getZoomScale(app)).toBeGreaterThan(2);
    });

    test('shows the next photo on a horizontal swipe', async ({ app }) => {
        await dragPointer(app.page, [350, 400], [40, 400]);

        await expect(getPhoto(app, 2)).toBeInViewport({ ratio: 0.99 });
    });

    test('closes on a vertical swipe', async ({ app }) => {
        await dragPointer(app.page, [200, 300], [200, 600]);

        await expect(getPhoto(app, 1)).toHaveCount(0);
    });
});
