const TERMS = {
    jobType: 'fulltime',
    payType: 'monthly',
    payMin: 3200000,
    payMax: 3600000,
    workDays: ['mon', 'tue', 'wed', 'thu', 'fri'],
    startTime: '09:30:00',
    endTime: '18:30:00',
    weeklyHours: 40,
};

/** @returns {import('../../services/generated/types').PostingDetail} */
export function buildPosting(overrides = {}) {
    return {
        ...TERMS,
        id: 'posting-1',
        recruiterId: 'recruiter-1',
        clinicId: 'clinic-1',
        clinicName: 'Onyu Dental',
        clinicPhone: '02-0123-4567',
        title: 'Hygienist, implant team',
        description: 'Assist two surgeons.',
        occupation: 'hygienist',
        minExperienceYears: 2,
        monthlyPay: 3400000,
        address: '12 Hayan-ro',
        region: '11440',
        lat: 37.56,
        lng: 126.925,
        tags: ['scaling', 'sealant'],
        benefits: ['meal_support'],
        status: 'open',
        postedAt: '2027-01-07T00:00:00Z',
        closesOn: '2027-02-06',
        score: 0.84,
        matchedTags: ['scaling'],
        isClinicVerified: true,
        isClinicHidden: false,
        isCurrentEmployer: false,
        payComparison: null,
        applicationId: null,
        missingRequirements: [],
        ...overrides,
    };
}

/** @returns {import('../../services/generated/types').ApplicationDetail} */
export function buildApplication(overrides = {}) {
    const createdAt = '2027-01-08T00:00:00Z';
    return {
        id: 'application-1',
        postingId: 'posting-1',
        posting: buildPosting(),
        termsSnapshot: TERMS,
        resumeSnapshot: null,
        status: 'submitted',
        history: [{ status: 'submitted', changedAt: createdAt }],
        interviewAt: null,
        interviewNote: '',
        reply: null,
        canWithdraw: true,
        canReply: false,
        canUpdateResume: false,
        hasChangedTerms: false,
        createdAt,
        updatedAt: createdAt,
        ...overrides,
    };
}
