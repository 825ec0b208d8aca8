const { startJournalDevice } = require('../../src/__tests__/support/journalDevice');
const { createMemoryStorage } = require('../../src/__tests__/support/memoryStorage');
const { ApiError, OFFLINE_CODE } = require('../../src/services/apiError');

const DROPPED_REQUEST_PERCENTAGE = 15;
const LOST_RESPONSE_PERCENTAGE = 15;
const CRASH_PERCENTAGE = 5;

/**
 * Starts the app's journal service on an unreliable network, in a process that can be killed
 * before any write of a sync. onRequestInFlight runs between a request and its response.
 */
async function startFaultyDevice({ random, api, onRequestInFlight }) {
    const storage = createMemoryStorage();
    let hasFaults = false;
    let killProcess = null;

    function dropMessage(percentage) {
        if (hasFaults && random.drawBoolean(percentage)) {
            throw new ApiError({ code: OFFLINE_CODE });
        }
    }

    async function transmitRequest(sendRequest) {
        dropMessage(DROPPED_REQUEST_PERCENTAGE);
        const response = await sendRequest();
        if (hasFaults) {
            // A save that is killed is never reported to the user, so it is not simulated.
            const killSync = killProcess;
            killProcess = null;
            await onRequestInFlight();
            killProcess = killSync;
        }
        dropMessage(LOST_RESPONSE_PERCENTAGE);
        return response;
    }

    const injectCrashes = writeValues => values => {
        if (hasFaults && killProcess && random.drawBoolean(CRASH_PERCENTAGE)) {
            killProcess();
            return new Promise(() => {});
        }
        return writeValues(values);
    };

    const device = await startJournalDevice({
        storage: {
            ...storage,
            setMany: injectCrashes(storage.setMany),
            removeMany: injectCrashes(storage.removeMany),
        },
        http: { sendRequest: request => transmitRequest(() => api.sendRequest(request)) },
        media: {
            cacheImage: async () => {},
            uploadMedia: ({ uri }) =>
                transmitRequest(() => api.uploadPhoto(device.files.readContent(uri))),
        },
    });

    async function attemptSync() {
        const outcome = await new Promise((resolve, reject) => {
            killProcess = () => resolve('killed');
            device.journal
                .syncRecords()
                .then(resolve, error => (error.code === OFFLINE_CODE ? resolve() : reject(error)));
        });
        killProcess = null;
        if (outcome === 'killed') {
            await device.restart();
        }
    }

    function setFaultsEnabled(isEnabled) {
        hasFaults = isEnabled;
    }

    return Object.assign(device, { attemptSync, setFaultsEnabled });
}

module.exports = { startFaultyDevice };
