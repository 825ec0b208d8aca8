import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { deferResponse } from '../../../../__tests__/support/deferResponse';
import { pressControl } from '../../../../__tests__/support/pressControl';
import { mockApi } from '../../../../__tests__/support/renderApp';
import { buildCompleteResume } from '../../../../__tests__/support/resumeData';
import {
    findApplyButton,
    findButton,
    openScreen,
    renderResume,
    waitUntilStored,
} from './renderResume';

async function editProfileField(label, text) {
    openScreen('ResumeProfile');
    fireEvent.changeText(await screen.findByLabelText(label), text);
    await pressControl('Done');
}

test('flags the sections that an empty résumé needs', async () => {
    await renderResume();

    expect(screen.getAllByText('Needed to apply')).toHaveLength(2);
});

test('keeps an invalid phone number and shows the expected format', async () => {
    await renderResume();

    await editProfileField('Phone', '010-12');

    expect(screen.getByText('Enter a number such as 010-1234-5678.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('010-12');
});

test('restores an unsaved draft after a restart', async () => {
    const { storage } = (await renderResume()).adapters;
    await editProfileField('Name', '한서윤');
    await waitUntilStored(storage, '한서윤');
    screen.unmount();

    await renderResume(undefined, { storage });

    expect(screen.getByRole('heading', { name: '한서윤' })).toBeOnTheScreen();
});

test('keeps a typed skill that was not submitted, without its partial syllables', async () => {
    await renderResume();
    openScreen('ResumeSkills');
    const input = await screen.findByLabelText('Type a skill, or pick below');

    ['ㅅ', '수', '숭', '수어'].forEach(text => fireEvent.changeText(input, text));
    await pressControl('Done');

    expect(await findButton('수어')).toBeOnTheScreen();
});

test('deletes an experience after confirmation', async () => {
    await renderResume(buildCompleteResume());
    openScreen('ResumeExperience', { rowId: 'job' });
    await pressControl('Delete');

    fireEvent.press(await screen.findByText('Delete'));

    await screen.findByText('Changes not saved');
    expect(screen.queryByText('Pureun Dental')).toBeNull();
});

describe('with an unsaved change to a complete résumé', () => {
    beforeEach(async () => {
        await renderResume(buildCompleteResume());
        await editProfileField('Name', 'Han Seo');
    });

    test('disables Apply and says why', async () => {
        expect(await findApplyButton()).toBeDisabled();
        expect(screen.getByText(/Save or discard your résumé changes first/)).toBeOnTheScreen();
    });

    test('enables Apply after saving', async () => {
        await pressControl('Save');
        await screen.findByText('Ready to apply');

        expect(await findApplyButton()).toBeEnabled();
    });

    test('restores the saved value on discarding', async () => {
        await pressControl('Discard unsaved changes');
        await pressControl('Discard');

        expect(await screen.findByText('Han Seoyun')).toBeOnTheScreen();
    });

    test('keeps the change when saving fails offline', async () => {
        mockApi.onPut('/resume').networkError();

        await pressControl('Save');

        await screen.findByText("You're offline.");
        expect(screen.getByText('Han Seo')).toBeOnTheScreen();
    });

    test('keeps an edit made while the save is in flight', async () => {
        const sendResponse = deferResponse(mockApi.onPut('/resume'));
        await pressControl('Save');
        await editProfileField('Name', 'Han Seoyeon');

        await sendResponse(200, buildCompleteResume({ name: 'Han Seo' }));

        await screen.findByText('Changes not saved');
        expect(screen.getByRole('heading', { name: 'Han Seoyeon' })).toBeOnTheScreen();
    });

    test("shows the server's error at the row that it names", async () => {
        const fields = { 'experiences.0.end': { code: 'end_before_start' } };
        mockApi.onPut('/resume').reply(422, { code: 'validation_failed', fields });

        await pressControl('Save');

        expect(await findButton(/The end can't be before the start/)).toHaveTextContent(
            /Pureun Dental/,
        );
    });

    test('labels the preview as a draft and offers no PDF', async () => {
        await pressControl('Preview');

        expect(await screen.findByText('Not ready to send.')).toBeOnTheScreen();
        expect(screen.queryByText('Share as PDF')).toBeNull();
    });
});

test('shares the saved résumé as a PDF named after the user', async () => {
    const { adapters } = await renderResume(buildCompleteResume({ name: '한/서윤' }));
    await pressControl('Preview');

    await pressControl('Share as PDF');

    await waitFor(() =>
        expect(adapters.share.shareFile).toHaveBeenCalledWith({
            uri: 'file:///cache/user-1/downloads/Resume_한_서윤.pdf',
            type: 'application/pdf',
        }),
    );
});

test('explains a refused export', async () => {
    const { adapters } = await renderResume(buildCompleteResume());
    adapters.files.downloadFile.mockResolvedValue(422);
    await pressControl('Preview');

    await pressControl('Share as PDF');

    expect(await screen.findByText(/The PDF can't show emoji/)).toBeOnTheScreen();
});

test('an empty résumé points a new graduate to that option', async () => {
    await renderResume();

    expect(await screen.findByText('Or “New graduate”')).toBeOnTheScreen();
});
