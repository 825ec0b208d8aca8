import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildEntry } from '../../../__tests__/support/journalData';
import { pressControl } from '../../../__tests__/support/pressControl';
import { openFeed, renderMeTab } from '../../../__tests__/support/renderJournal';

jest.mock('../../../utils/logger');

const getTextField = () => screen.getByLabelText('Your line');

async function startEntry(text) {
    const context = await renderMeTab();
    await pressControl(/Write today's line/);
    fireEvent.changeText(await screen.findByLabelText('Your line'), text);
    return context;
}

test('nothing is written back to the field while Hangul is composed', async () => {
    await startEntry('ㅎ');

    fireEvent.changeText(getTextField(), '하');
    fireEvent.changeText(getTextField(), '한');

    const { value, defaultValue, maxLength, selection } = getTextField().props;
    expect({ value, defaultValue, maxLength, selection }).toEqual({ defaultValue: '' });
});

test.each([
    ['blank', '  ', 'Write a few words first.'],
    ['too long', '한'.repeat(201), 'Use 200 characters or fewer.'],
])('text that is %s is not saved', async (_, text, expectedMessage) => {
    const { server } = await startEntry(text);

    await pressControl('Save & next');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(server.mutations).toEqual([]);
});

test('a sticker replaces the selected text', async () => {
    const { server } = await startEntry('I love it');
    fireEvent(getTextField(), 'selectionChange', {
        nativeEvent: { selection: { start: 2, end: 6 } },
    });

    await pressControl('Stickers');
    await pressControl('Hayani in love');
    await pressControl('Save & next');

    await waitFor(() =>
        expect(server.mutations).toMatchObject([
            { content: { text: 'I  it', stickers: [{ id: 'hayani-love', offset: 2 }] } },
        ]),
    );
});

test('a failed save shows an error and keeps the text', async () => {
    const { adapters } = await startEntry('Keep me');
    jest.spyOn(adapters.storage, 'setMany').mockRejectedValue(new Error('disk is full'));

    await pressControl('Save & next');

    expect(await screen.findByText(/Couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.getByText('7 / 200')).toBeOnTheScreen();
});

test('a denied photo permission links to settings', async () => {
    const { adapters } = await startEntry('A line');
    adapters.photoPicker.pickPhotos.mockResolvedValue({ status: 'denied', photos: [] });

    await pressControl('Add photos');
    await pressControl('Open settings');

    expect(adapters.links.openAppSettings).toHaveBeenCalled();
});

test('discarding a draft deletes its photo', async () => {
    const { adapters } = await startEntry('A line');
    adapters.photoPicker.pickPhotos.mockResolvedValue({
        status: 'picked',
        photos: [{ uri: 'file:///a.jpg' }],
    });
    await pressControl('Take a photo');
    await screen.findByLabelText('Remove photo 1');

    await pressControl('Close');
    await pressControl('Discard');

    const [, photoPath] = adapters.files.copyFile.mock.lastCall;
    expect(adapters.files.deletePath).toHaveBeenCalledWith(photoPath);
});

test('an entry is deleted only after confirmation', async () => {
    const { server } = await renderMeTab({ contents: [buildEntry()] });
    await openFeed();
    await pressControl('Edit entry');
    await pressControl('Delete');
    await screen.findByText('Delete this entry?');
    expect(server.mutations).toEqual([]);

    fireEvent.press(screen.getByText('Delete'));

    await waitFor(() => expect(server.mutations).toMatchObject([{ content: null }]));
});
