const {
    buildDailyGoal,
    buildEntry,
    buildProject,
} = require('../../src/__tests__/support/journalData');
const { buildKstInstant, getKstDate, shiftDate } = require('../../src/utils/kstDate');
const { addTwoPhotos, uploadRecords } = require('../support/journal');
const { defineScreen, interceptRequests } = require('./defineScreen');

const SYNC_PATH = /^\/journal\/sync$/;

const createUser = accounts => accounts.createUser();
const openHome = ({ app }) => app.openSection('Me', 'home');
const openGoals = ({ app }) => app.openSection('Me', 'goals');
const openFeed = ({ app }) => app.openScreen('JournalFeed');

function createUserWith(contents) {
    return async accounts => {
        const account = await accounts.createUser();
        await uploadRecords(account, contents);
        return account;
    };
}

function setKstTime(time) {
    return ({ app }) => app.page.clock.setFixedTime(buildKstInstant(getKstDate(), time));
}

defineScreen('me-home', {
    open: openHome,
    requestPath: /^\/character$/,
    states: {
        morning: {
            account: accounts => accounts.createUser({ occupation: 'student' }),
            arrange: setKstTime('08:00'),
        },
        sleepy: {
            account: accounts => accounts.createUser({ occupation: 'technician' }),
            arrange: setKstTime('23:30'),
        },
        hungry: {
            account: accounts => accounts.createUser({ occupation: 'coordinator' }),
            arrange: ({ app }) =>
                interceptRequests(app.page, /^\/character$/, route =>
                    route.fulfill({
                        json: {
                            hunger: 10,
                            affection: 100,
                            nextFeedAt: null,
                            remainingPetCount: 0,
                        },
                    }),
                ),
        },
        fed: {
            account: accounts => accounts.createUser({ occupation: 'assistant' }),
            act: ({ app }) => app.pressControl('Feed Hayani'),
        },
        petted: {
            account: createUser,
            arrange: ({ app }) => app.page.emulateMedia({ reducedMotion: 'no-preference' }),
            act: ({ app }) => app.pressControl(/^Pet ·/),
        },
    },
});

defineScreen('me-feed', {
    open: openFeed,
    requestPath: SYNC_PATH,
    states: {
        empty: { account: createUser },
        'text-only': ({ app }) => app.openScreen('JournalFeed', { pageId: 'seed-1' }),
        'three-photos': ({ app }) => app.openScreen('JournalFeed', { pageId: 'seed-5' }),
        'goals-only': {
            account: createUserWith([
                buildDailyGoal({ title: 'Take the daily quiz', status: 'done' }),
                buildDailyGoal({ title: 'Read 10 pages' }),
            ]),
        },
        'long-text': {
            account: createUserWith([
                buildEntry({ text: '오늘도 수고했다. '.repeat(20), mood: '😢' }),
            ]),
        },
        pending: {
            account: createUser,
            async act({ app }) {
                await app.setControls({ network: 'offline' });
                await app.pressControl('Write');
                await app.fillField('Your line', 'Written in the subway');
                await app.pressControl('Save');
            },
        },
        rejected: {
            account: createUser,
            arrange: ({ app }) =>
                interceptRequests(app.page, /^\/media$/, route =>
                    route.fulfill({ status: 422, json: { code: 'unreadable_image' } }),
                ),
            async act({ app }) {
                await app.pressControl('Write');
                await app.fillField('Your line', 'Lunch on the roof');
                await addTwoPhotos(app);
                await app.pressControl('Save');
                await app.getControl('Try again').waitFor();
            },
        },
    },
});

defineScreen('me-editor', {
    async open({ app }) {
        await app.openScreen('EntryEditor');
        await app.fillField(app.t('me:editor.text'), `${app.t('me:feed.emptyDescription')} `);
        await addTwoPhotos(app);
        await app.pressControl(app.t('me:editor.stickers'));
        await app.pressControl(app.t('me:stickers.hayani-happy'));
    },
    states: {
        'clinic-stickers': ({ app }) => app.pressControl('Clinic', 'radio'),
        'too-long': ({ app }) => app.fillField('Your line', 'A very long day. '.repeat(13)),
        'discard-sheet': ({ app }) => app.pressControl('Close'),
        async 'permission-sheet'({ app }) {
            await app.setControls({ photoPermission: 'denied' });
            await app.pressControl('Take a photo');
        },
        saved: { account: createUser, act: ({ app }) => app.pressControl('Save & next') },
    },
});

defineScreen('me-entry-edit', {
    async open({ app }) {
        await openFeed({ app });
        await app.pressControl(app.t('me:feed.edit'));
    },
    states: { 'delete-sheet': ({ app }) => app.pressControl('Delete') },
});

defineScreen('me-viewer', {
    async open({ app }) {
        await openFeed({ app });
        await app.pressControl(app.t('me:photos.open', { number: 1 }));
    },
});

defineScreen('me-calendar', {
    open: ({ app }) => app.openScreen('MoodCalendar'),
    states: { empty: { account: createUser } },
});

defineScreen('me-goals', {
    open: openGoals,
    requestPath: SYNC_PATH,
    states: {
        empty: { account: createUser },
        'edit-sheet': ({ app }) => app.pressControl(/^Edit /),
        checked: {
            account: createUserWith([
                buildDailyGoal(),
                buildDailyGoal({ title: 'Order gloves', date: shiftDate(getKstDate(), -1) }),
                buildProject({ deadline: shiftDate(getKstDate(), 40) }),
                buildProject({ title: 'Radiology course', status: 'done' }),
            ]),
            async act({ app }) {
                await app.setControls({ network: 'offline' });
                await app.pressControl('Floss', 'checkbox');
            },
        },
    },
});

defineScreen('me-goal-sheet', {
    async open({ app }) {
        await openGoals({ app });
        await app.pressControl(app.t('me:goals.add'));
    },
});

defineScreen('me-project-editor', {
    async open({ app }) {
        await openGoals({ app });
        await app.pressControl(/D-\d/);
    },
    states: {
        async invalid({ app }) {
            await app.pressControl('Back');
            await app.pressControl('New project');
            await app.pressControl('Save');
        },
    },
});
