// Arranges test state through the real API.
const { randomUUID } = require('node:crypto');

const MAPO_DISTRICT_CODE = '11440';

const COMPLETE_RESUME = {
    name: 'Yoon Chaewon',
    phone: '010-0555-1234',
    newGraduate: true,
    experiences: [],
    education: [],
    skills: ['scaling'],
    autoFilled: [],
};

async function fetchJson(request, url, options) {
    const response = await request.fetch(url, { ...options, failOnStatusCode: true });
    return response.status() === 204 ? null : response.json();
}

/** Returns the first item that account finds at listPath for the text search. */
async function findItem(account, listPath, search) {
    const { items } = await account.callApi(
        'GET',
        `${listPath}?${new URLSearchParams({ search })}`,
    );
    return items[0];
}

/** An account is {user, credentials, callApi(method, path, body), uploadMedia(file, purpose)}. */
function createAccountFactory(request) {
    /** subject is a test login (seeker, recruiter, admin) or any new provider subject. */
    async function signIn(subject) {
        const credential = await fetchJson(request, '/providers/google/authorize', {
            method: 'POST',
            data: { subject },
        });
        const { user, token, refreshToken } = await fetchJson(request, '/api/auth/google', {
            method: 'POST',
            data: { ...credential, deviceName: 'Galaxy S26' },
        });
        const headers = { Authorization: `Bearer ${token}` };
        return {
            user,
            credentials: { userId: user.id, token, refreshToken },
            callApi: (method, path, data) =>
                fetchJson(request, `/api${path}`, { method, data, headers }),
            uploadMedia: (file, purpose) =>
                fetchJson(request, '/api/media', {
                    method: 'POST',
                    multipart: { file, purpose },
                    headers,
                }),
        };
    }

    /** Creates an onboarded account that no other test uses. */
    async function createUser(onboardingOverrides = {}) {
        const account = await signIn(randomUUID());
        account.user = await account.callApi('POST', '/users/me/onboarding', {
            role: 'seeker',
            occupation: 'hygienist',
            region: MAPO_DISTRICT_CODE,
            language: 'en',
            acceptsTerms: true,
            ...onboardingOverrides,
        });
        return account;
    }

    async function createSeekerWithResume(resumeOverrides = {}) {
        const account = await createUser();
        await account.callApi('PUT', '/resume', { ...COMPLETE_RESUME, ...resumeOverrides });
        return account;
    }

    return { signIn, createUser, createSeekerWithResume };
}

module.exports = { createAccountFactory, findItem };
