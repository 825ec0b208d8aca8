// Two devices share an account on the real server. SIMULATION_SEED_COUNT sets the number of runs.
const { buildProject } = require('../src/__tests__/support/journalData');
const { createSeededRandom } = require('../src/__tests__/support/seededRandom');
const { startFaultyDevice } = require('./simulation/faultyDevice');
const { createSimulatedUser } = require('./simulation/simulatedUser');
const { expect, test } = require('./support/fixtures');

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 8);
const STEP_COUNT = 60;
const SYNC_PERCENTAGE = 20;
const RESTART_PERCENTAGE = 8;
const ONE_PIXEL_GIF = Buffer.from('R0lGODlhAQABAIAAAAAAAP///ywAAAAAAQABAAACAkQBADs=', 'base64');

function createApiClient(request, account) {
    const photoNamesByKey = new Map();
    return {
        photoNamesByKey,
        sendRequest: ({ method, url, data }) => account.callApi(method, url, data),
        async uploadPhoto(name) {
            const response = await request.post('/api/media', {
                headers: { Authorization: `Bearer ${account.credentials.token}` },
                multipart: {
                    purpose: 'photo',
                    file: { name, mimeType: 'image/gif', buffer: ONE_PIXEL_GIF },
                },
                failOnStatusCode: true,
            });
            const { key } = await response.json();
            photoNamesByKey.set(key, name);
            return key;
        },
    };
}

function summarizeDevice(device, { photoNamesByKey }) {
    const contents = device.listRecords().map(record => record.content);
    return {
        pendingCount: device.getState().pendingCount,
        localPhotoCount: device.files.contentsByPath.size,
        entries: contents
            .filter(content => content.kind === 'entry')
            .map(({ text, photoKeys }) => [text, photoKeys.map(key => photoNamesByKey.get(key))])
            .sort(),
        projects: contents
            .filter(content => content.kind === 'project')
            .map(({ touches, checkpoints }) => ({
                touches,
                checkpoints: checkpoints.map(({ id, done }) => [id, done]).sort(),
            })),
    };
}

for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
    test(`no record is lost or duplicated with seed=${seed}`, async ({ accounts, request }) => {
        const random = createSeededRandom(seed);
        const api = createApiClient(request, await accounts.createUser());
        const user = createSimulatedUser(random);
        const onRequestInFlight = () => user.performAction(random.drawItem(devices));
        const startDevice = () => startFaultyDevice({ random, api, onRequestInFlight });
        const devices = [await startDevice(), await startDevice()];
        const newDevice = await startDevice();
        await devices[0].journal.createRecord(buildProject());
        await user.createEntry(devices[0]);
        for (const device of devices) {
            await device.attemptSync();
            device.setFaultsEnabled(true);
        }

        for (let step = 0; step < STEP_COUNT; step += 1) {
            const device = random.drawItem(devices);
            if (random.drawBoolean(RESTART_PERCENTAGE)) {
                await device.restart();
            }
            await (random.drawBoolean(SYNC_PERCENTAGE)
                ? device.attemptSync()
                : user.performAction(device));
        }

        for (const device of devices) {
            device.setFaultsEnabled(false);
            await device.attemptSync();
            await user.correctRejectedEntries(device);
            await device.attemptSync();
        }
        const { photosByText, touches, checkpoints } = user.expected;
        for (const device of [...devices, newDevice]) {
            await device.restart();
            await device.attemptSync();
            expect(summarizeDevice(device, api)).toEqual({
                pendingCount: 0,
                localPhotoCount: 0,
                entries: [...photosByText].sort(),
                projects: [{ touches: [...touches].sort(), checkpoints: [...checkpoints].sort() }],
            });
        }
    });
}
