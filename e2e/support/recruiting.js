// Arranges clinics, postings and applicants through the real API.
const { createReadStream } = require('node:fs');

const CERTIFICATE_PATH = require.resolve('../files/certificate.jpg');
// Far from the seeded seeker, so that these postings stay out of other tests' results.
const JEJU_DISTRICT_CODE = '50110';

const CLINIC = {
    name: 'Haneul Dental',
    businessNumber: '123-45-67891',
    phone: '064-012-3456',
    region: JEJU_DISTRICT_CODE,
    address: '7 Haneul-ro, 3F',
    position: { lat: 33.5, lng: 126.53 },
};
const POSTING = {
    idempotencyKey: 'first-posting',
    title: 'Hygienist, prevention team',
    description: 'Run recall visits in your own chair.',
    occupation: 'hygienist',
    jobType: 'fulltime',
    workDays: ['mon', 'tue', 'wed', 'thu', 'fri'],
    startTime: '09:30',
    endTime: '18:30',
    weeklyHours: 40,
    payType: 'monthly',
    payMin: 3200000,
    payMax: 3600000,
};

function createRecruiter(accounts) {
    return accounts.createUser({ role: 'recruiter', region: JEJU_DISTRICT_CODE });
}

function reviewClinic(admin, clinic, status) {
    return admin.callApi('PUT', `/admin/clinics/${clinic.id}/status`, {
        status,
        reason: 'The certificate names another business.',
        submittedAt: clinic.submittedAt,
    });
}

/** Submits a clinic, to which an admin then applies each of reviewStatuses. */
async function createRecruiterWithClinic(
    accounts,
    reviewStatuses = ['approved'],
    clinicOverrides = {},
) {
    const recruiter = await createRecruiter(accounts);
    const { key } = await recruiter.uploadMedia(createReadStream(CERTIFICATE_PATH), 'certificate');
    recruiter.clinic = await recruiter.callApi('PUT', '/clinic', {
        ...CLINIC,
        ...clinicOverrides,
        certificateKey: key,
    });
    for (const status of reviewStatuses) {
        await reviewClinic(await accounts.signIn('admin'), recruiter.clinic, status);
    }
    return recruiter;
}

async function createRecruiterWithPosting(accounts, postingOverrides = {}, clinicOverrides = {}) {
    const recruiter = await createRecruiterWithClinic(accounts, ['approved'], clinicOverrides);
    const posting = await recruiter.callApi('POST', '/clinic/postings', {
        ...POSTING,
        ...postingOverrides,
    });
    return { recruiter, posting };
}

function updatePosting(recruiter, { id, title }, changes) {
    return recruiter.callApi('PUT', `/clinic/postings/${id}`, { ...POSTING, title, ...changes });
}

async function createApplicant(accounts, posting, resumeOverrides = {}) {
    const seeker = await accounts.createSeekerWithResume(resumeOverrides);
    const application = await seeker.callApi('POST', '/applications', { postingId: posting.id });
    return { seeker, application };
}

async function createPostingWithApplicant(accounts, postingOverrides = {}) {
    const { recruiter, posting } = await createRecruiterWithPosting(accounts, postingOverrides);
    return { recruiter, posting, ...(await createApplicant(accounts, posting)) };
}

/** Opens the résumé of the recruiter's only applicant, which marks the application as viewed. */
async function viewApplicant(recruiter) {
    const [{ id }] = (await recruiter.callApi('GET', '/applicants')).items;
    return recruiter.callApi('GET', `/applicants/${id}`);
}

module.exports = {
    CERTIFICATE_PATH,
    createApplicant,
    createPostingWithApplicant,
    createRecruiter,
    createRecruiterWithClinic,
    createRecruiterWithPosting,
    reviewClinic,
    updatePosting,
    viewApplicant,
};
