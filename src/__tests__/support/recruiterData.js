import { buildApplication, buildPosting } from './careerData';

/** @returns {import('../../services/generated/types').ClinicReviewDetail} */
export function buildClinic(overrides = {}) {
    return {
        id: 'clinic-1',
        name: 'Onyu Dental',
        address: '12 Hayan-ro',
        phone: '02-0123-4567',
        region: '11440',
        lat: 37.56,
        lng: 126.925,
        businessNumber: '1234567891',
        certificateKey: 'certificate-1',
        status: 'pending',
        reviewReason: '',
        submittedAt: '2027-01-08T00:00:00Z',
        reviewedAt: null,
        duplicateStatuses: [],
        allowedStatuses: ['rejected', 'approved'],
        ...overrides,
    };
}

/** @returns {import('../../services/generated/types').ClinicPosting} */
export function buildClinicPosting(overrides = {}) {
    return buildPosting({
        closedAt: null,
        applicantCounts: { submitted: 2, viewed: 0, interview: 1, offered: 0 },
        waitingCount: 3,
        removalReason: null,
        ...overrides,
    });
}

/** @returns {import('../../services/generated/types').ApplicantDetail} */
export function buildApplicant(overrides = {}) {
    const profile = { name: 'Han Seoyun', skills: ['dentweb', 'sealant', 'Reception', 'scaling'] };
    return buildApplication({
        ...profile,
        status: 'viewed',
        postingTitle: 'Hygienist, implant team',
        occupation: 'hygienist',
        isNewGraduate: false,
        experienceMonths: 58,
        matchedTags: ['scaling'],
        allowedStatuses: ['interview', 'offered', 'rejected'],
        resumeSnapshot: {
            ...profile,
            phone: '010-0123-4567',
            newGraduate: false,
            experiences: [],
            education: [],
        },
        ...overrides,
    });
}
