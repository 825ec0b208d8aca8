import { createTestAdapters, mockApi } from '../../../src/__tests__/support/testAdapters';
import { createRequestSender } from '../../../src/services/http.service';
import { controls } from '../../controls';
import { addParseStandIn } from '../parseJobs';

async function startJob({ resumeParser = 'stand-in', fileName = 'resume.pdf' } = {}) {
    controls.setValues({ resumeParser });
    const documentPicker = { pickDocument: async () => ({ name: fileName }) };
    const adapters = addParseStandIn(createTestAdapters({ documentPicker }));
    const sendRequest = createRequestSender(adapters);
    await adapters.documentPicker.pickDocument('resume');
    const job = await sendRequest({ method: 'POST', url: '/parse-jobs', data: { fileKey: 'key' } });
    return { job, pollJob: () => sendRequest({ url: `/parse-jobs/${job.id}` }) };
}

test('a job is done on its second poll', async () => {
    const { pollJob } = await startJob();

    expect([(await pollJob()).status, (await pollJob()).status]).toEqual(['running', 'done']);
});

test('a flagged file fails as unreadable', async () => {
    const { pollJob } = await startJob({ fileName: 'failure.pdf' });
    await pollJob();

    expect(await pollJob()).toMatchObject({ status: 'failed', error: 'unreadable' });
});

test('requests reach the server while the control is set to worker', async () => {
    mockApi.onPost('/parse-jobs').reply(201, { id: 'server-job' });

    expect((await startJob({ resumeParser: 'worker' })).job.id).toBe('server-job');
});
