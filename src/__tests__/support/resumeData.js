const EMPTY_CONTENT = {
    email: null,
    licenceNo: null,
    newGraduate: false,
    experiences: [],
    education: [],
    skills: [],
};

/** @returns {import('../../services/generated/types').ResumeResponse} */
export function buildEmptyResume(overrides = {}) {
    return {
        ...EMPTY_CONTENT,
        id: 'resume-1',
        userId: 'user-1',
        name: '',
        phone: '',
        autoFilled: [],
        complete: false,
        missingRequirements: ['name', 'phone', 'experience'],
        updatedAt: '2027-01-08T00:00:00Z',
        ...overrides,
    };
}

export function buildExperience(overrides = {}) {
    return {
        id: 'job',
        clinicName: 'Pureun Dental',
        role: 'Hygienist',
        start: '2022-03',
        end: null,
        isCurrent: true,
        duties: '',
        ...overrides,
    };
}

export function buildCompleteResume(overrides = {}) {
    return buildEmptyResume({
        name: 'Han Seoyun',
        phone: '010-0123-4567',
        experiences: [buildExperience()],
        complete: true,
        missingRequirements: [],
        ...overrides,
    });
}

/** @returns {import('../../services/generated/types').ParsedResume} */
export function buildParsedResume(overrides = {}) {
    return { ...EMPTY_CONTENT, name: null, phone: null, excerpts: {}, ...overrides };
}
