// Answers the /parse-jobs requests without a worker while the `resumeParser` control is 'stand-in'.
// A job is done on its second poll, or fails if the picked file has "fail" in its name.
import { nanoid } from 'nanoid';
import axios from 'axios';
import { controls } from '../controls';

const FINAL_POLL_COUNT = 2;
const FLAGGED_FILE_NAME = /fail/i;

const RESULT = {
    name: '한서윤',
    phone: '010-0123-4567',
    email: null,
    licenceNo: '81234',
    newGraduate: false,
    experiences: [
        {
            clinicName: '푸른치과',
            role: '치과위생사',
            start: '2022-03',
            end: null,
            isCurrent: true,
            duties: '스케일링, 임플란트 수술 보조',
            excerpt: '푸른치과 치과위생사 22.03 ~ 재직중',
        },
    ],
    education: [],
    skills: ['덴트웹'],
    excerpts: {
        name: '성명 한서윤',
        phone: 'H.P 010.0123.4567',
        licenceNo: '치과위생사 제81234호',
        skills: '덴트웹',
    },
};

/** Returns adapters whose document picker and network also serve the stand-in. */
export function addParseStandIn(adapters) {
    const sendToServer = axios.getAdapter(adapters.network.httpAdapter);
    const jobsByUrl = new Map();
    let pickedFileName = '';

    async function pickDocument(kind) {
        const file = await adapters.documentPicker.pickDocument(kind);
        pickedFileName = file?.name ?? '';
        return file;
    }

    function createJob({ fileKey }) {
        const job = {
            id: nanoid(),
            source: fileKey ? 'pdf' : 'text',
            status: 'queued',
            result: null,
            error: null,
        };
        const isFlagged = job.source === 'pdf' && FLAGGED_FILE_NAME.test(pickedFileName);
        jobsByUrl.set(`/parse-jobs/${job.id}`, { job, isFlagged, pollCount: 0 });
        return job;
    }

    function pollJob(entry) {
        entry.pollCount += 1;
        if (entry.pollCount < FINAL_POLL_COUNT) {
            return { ...entry.job, status: 'running' };
        }
        return entry.isFlagged
            ? { ...entry.job, status: 'failed', error: 'unreadable' }
            : { ...entry.job, status: 'done', result: RESULT };
    }

    async function httpAdapter(request) {
        const { method, url, data } = request;
        if (url === '/parse-jobs' && controls.getValues().resumeParser === 'stand-in') {
            return { status: 201, data: createJob(JSON.parse(data)) };
        }
        if (!jobsByUrl.has(url)) {
            return sendToServer(request);
        }
        return method === 'get'
            ? { status: 200, data: pollJob(jobsByUrl.get(url)) }
            : { status: 204 };
    }

    return {
        ...adapters,
        documentPicker: { ...adapters.documentPicker, pickDocument },
        network: { ...adapters.network, httpAdapter },
    };
}
