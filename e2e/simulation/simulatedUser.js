const { buildEntry } = require('../../src/__tests__/support/journalData');
const { addTouch, setCheckpointDone } = require('../../src/utils/goals');
const { shiftDate } = require('../../src/utils/kstDate');

const INVALID_TEXT_PERCENTAGE = 8;
const PHOTO_PERCENTAGE = 15;

function listEntries(device) {
    return device
        .listRecords()
        .filter(record => record.content.kind === 'entry')
        .sort((first, second) => first.content.text.localeCompare(second.content.text));
}

const findProject = device =>
    device.listRecords().find(({ content }) => content.kind === 'project');

/**
 * Acts on devices and tracks what must remain, without any knowledge of merging. Every saved text
 * is unique, and must remain exactly once unless the user edits or deletes it while seeing it.
 */
function createSimulatedUser(random) {
    const expected = { photosByText: new Map(), touches: new Set(), checkpoints: new Map() };
    const photosByEverSavedText = new Map();
    const editorsByDevice = new Map();
    let valueCount = 0;

    const createUniqueName = () => `value-${(valueCount += 1)}`;

    async function saveEntry(
        device,
        entry,
        { isValid = !random.drawBoolean(INVALID_TEXT_PERCENTAGE) } = {},
    ) {
        const name = createUniqueName();
        const content = {
            ...(entry?.content ?? buildEntry()),
            text: isValid ? name : name.padEnd(201, '!'),
        };
        const photos = [...(photosByEverSavedText.get(entry?.content.text) ?? [])];
        if (photos.length < 4 && random.drawBoolean(PHOTO_PERCENTAGE)) {
            photos.push(name);
            content.photoKeys = [
                ...content.photoKeys,
                await device.journal.photos.importPhoto(name),
            ];
        }
        await (entry
            ? device.journal.saveRecord(entry, content)
            : device.journal.createRecord(content));
        photosByEverSavedText.set(content.text, photos);
        expected.photosByText.delete(entry?.content.text);
        expected.photosByText.set(content.text, photos);
    }

    /** The editor keeps showing this state, whatever syncs before it is closed. */
    function openEditor(device) {
        editorsByDevice.set(device, random.drawItem(listEntries(device).slice(0, 3)));
    }

    async function closeEditor(device) {
        const entry = editorsByDevice.get(device);
        editorsByDevice.delete(device);
        if (entry && random.drawBoolean(25)) {
            await device.journal.deleteRecord(entry);
            expected.photosByText.delete(entry.content.text);
        } else {
            await saveEntry(device, entry);
        }
    }

    const updateProject = (device, update) =>
        device.journal.updateRecord(findProject(device).id, update);

    async function touchProject(device) {
        const date = shiftDate('2027-01-01', random.drawInteger(10));
        await updateProject(device, project => addTouch(project, date));
        expected.touches.add(date);
    }

    async function addCheckpoint(device) {
        const checkpoint = { id: createUniqueName(), title: 'Step', done: false };
        await updateProject(device, project => ({
            ...project,
            checkpoints: [...project.checkpoints, checkpoint],
        }));
        expected.checkpoints.set(checkpoint.id, false);
    }

    async function checkCheckpoint(device) {
        const checkpoint = random.drawItem(findProject(device).content.checkpoints);
        if (checkpoint) {
            await updateProject(device, project => setCheckpointDone(project, checkpoint.id, true));
            expected.checkpoints.set(checkpoint.id, true);
        }
    }

    const actions = [
        saveEntry,
        openEditor,
        openEditor,
        openEditor,
        touchProject,
        addCheckpoint,
        checkCheckpoint,
    ];

    return {
        expected,
        createEntry: device => saveEntry(device, null, { isValid: true }),
        performAction: device =>
            editorsByDevice.has(device) ? closeEditor(device) : random.drawItem(actions)(device),
        async correctRejectedEntries(device) {
            for (const entry of listEntries(device).filter(record => record.errorCode)) {
                await saveEntry(device, entry, { isValid: true });
            }
        },
    };
}

module.exports = { createSimulatedUser };
