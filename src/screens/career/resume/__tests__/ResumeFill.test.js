import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../../../__tests__/support/pressControl';
import { mockApi } from '../../../../__tests__/support/renderApp';
import {
    buildCompleteResume,
    buildExperience,
    buildParsedResume,
} from '../../../../__tests__/support/resumeData';
import {
    findApplyButton,
    findButton,
    openScreen,
    renderResume,
    waitUntilStored,
} from './renderResume';

const MAX_PDF_BYTES = 10485760;
const JOB = { id: 'job-1', source: 'pdf', status: 'queued', result: null, error: null };

const mockJob = fields => mockApi.onGet('/parse-jobs/job-1').reply(200, { ...JOB, ...fields });
const mockResult = fields => mockJob({ status: 'done', result: buildParsedResume(fields) });
const listRequestUrls = method => mockApi.history[method].map(request => request.url);

async function renderWithFile({ resume, name = '이력서.pdf', byteCount = MAX_PDF_BYTES } = {}) {
    const documentPicker = {
        pickDocument: async () => ({ uri: 'file:///cache/A/copy', name, type: 'application/pdf' }),
        deleteCopy: jest.fn(),
    };
    const { adapters } = await renderResume(resume, { documentPicker });
    adapters.files.getFileSize.mockResolvedValue(byteCount);
    return adapters;
}

async function uploadFile(options) {
    const adapters = await renderWithFile(options);
    await pressControl('Upload PDF');
    return adapters;
}

beforeEach(() => {
    mockApi.onPost('/media').reply(201, { key: 'file-1' });
    mockApi.onPost('/parse-jobs').reply(201, JOB);
    mockJob({ status: 'running' });
});

test('shows a filled field with its source excerpt', async () => {
    mockResult({ phone: '010-0123-4567', excerpts: { phone: 'H.P 010.0123.4567' } });

    await uploadFile();

    expect(await screen.findByText('From your file: “H.P 010.0123.4567”')).toBeOnTheScreen();
});

test('counts a confirmed field as checked', async () => {
    mockResult({ name: '한서윤', phone: '010-0123-4567' });
    await uploadFile();

    await pressControl('Confirm Phone');

    expect(screen.getByText('1 of 2 checked')).toBeOnTheScreen();
});

test('disables Apply for a complete saved résumé while a filled field is unconfirmed', async () => {
    mockResult({ licenceNo: '81234' });
    await uploadFile({ resume: buildCompleteResume() });
    await findButton('Confirm Licence number');

    expect(await findApplyButton()).toBeDisabled();
});

test('asks for the start of an experience before it can be confirmed', async () => {
    mockResult({ experiences: [buildExperience({ start: null })] });

    await uploadFile();

    expect(await screen.findByText('Add before confirming: Start')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Confirm Pureun Dental')).toBeNull();
});

test("Remove takes only the filled values out of the user's own row", async () => {
    mockResult({ experiences: [buildExperience({ duties: 'Night shifts' })] });
    await uploadFile({ resume: buildCompleteResume() });

    await pressControl('Remove Pureun Dental');

    expect(screen.getByText('Pureun Dental')).toBeOnTheScreen();
    expect(screen.queryByText('Night shifts')).toBeNull();
});

test('lists a parsed value as unused if the user typed that field meanwhile', async () => {
    await uploadFile();
    await pressControl('Keep writing meanwhile');
    openScreen('ResumeProfile');
    fireEvent.changeText(await screen.findByLabelText('Name'), '한서');
    await pressControl('Done');

    mockResult({ name: '한서윤' });
    await screen.findByText('1 value was found but not used.');
    await pressControl('View');

    expect(await screen.findByText('한서윤')).toBeOnTheScreen();
});

test('erases the collected job', async () => {
    mockResult({ name: '한서윤' });

    await uploadFile();

    await waitFor(() => expect(listRequestUrls('delete')).toContain('/parse-jobs/job-1'));
});

test('erases the picked copy', async () => {
    mockResult({ name: '한서윤' });

    const { documentPicker } = await uploadFile();

    await waitFor(() => expect(documentPicker.deleteCopy).toHaveBeenCalledTimes(1));
});

test.each([
    [{ byteCount: MAX_PDF_BYTES + 1 }, /PDFs can be up to 10 MB/],
    [{ name: '이력서.HWP' }, /choose File › Save as PDF/],
])('refuses the file %j on the device', async (fileOptions, message) => {
    await uploadFile(fileOptions);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(listRequestUrls('post')).not.toContain('/media');
});

test('aborts the upload on Cancel', async () => {
    mockApi.onPost('/media').reply(() => new Promise(() => {}));
    await uploadFile();
    await waitFor(() => expect(listRequestUrls('post')).toContain('/media'));

    await pressControl('Cancel');

    const { signal } = mockApi.history.post.find(({ url }) => url === '/media');
    await waitFor(() => expect(signal.aborted).toBe(true));
});

test('deletes the job on Cancel while parsing', async () => {
    await uploadFile();
    await screen.findByText('Reading your résumé');

    await pressControl('Cancel');

    await waitFor(() => expect(listRequestUrls('delete')).toContain('/parse-jobs/job-1'));
});

test('reports a job that the server no longer has', async () => {
    mockApi.onGet('/parse-jobs/job-1').reply(404, { code: 'not_found' });

    await uploadFile();

    expect(await screen.findByText(/AI fill couldn't finish/)).toBeOnTheScreen();
});

describe('after a restart during parsing', () => {
    let storage;

    beforeEach(async () => {
        ({ storage } = await uploadFile());
        await waitUntilStored(storage, 'job-1');
        screen.unmount();
    });

    test('collects the result', async () => {
        mockResult({ name: '한서윤' });

        await renderResume(undefined, { storage });

        expect(await screen.findByRole('heading', { name: '한서윤' })).toBeOnTheScreen();
    });

    test('says that it is still working once 60 seconds have passed', async () => {
        const getRealTime = Date.now;
        const clockSpy = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 60000);

        await renderResume(undefined, { storage }).finally(() => clockSpy.mockRestore());

        expect(await screen.findByText('Still working on it')).toBeOnTheScreen();
    });
});

test('keeps the notes when nothing was found in them', async () => {
    mockApi.onPost('/parse-jobs').reply(201, { ...JOB, source: 'text' });
    mockJob({ source: 'text', status: 'failed', error: 'no_resume_content' });
    await renderResume();
    await pressControl('AI fill from notes');
    fireEvent.changeText(await screen.findByLabelText('Your notes'), 'Hello there');

    await pressControl('Fill my résumé');
    await pressControl('Back to my notes');

    expect(await screen.findByLabelText('Your notes')).toHaveDisplayValue('Hello there');
});
