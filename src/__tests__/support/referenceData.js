function buildRegion(code, level, nameKo, nameEn, lat, lng, aliases = []) {
    return {
        [code]: { code, provinceCode: code.slice(0, 2), level, nameKo, nameEn, lat, lng, aliases },
    };
}

function buildSkill(id, kind, nameKo, nameEn, aliases = []) {
    return {
        [id]: { id, kind, nameKo, nameEn, shortNameKo: nameKo, shortNameEn: nameEn, aliases },
    };
}

export const REGIONS = {
    ...buildRegion('11', 'province', '서울특별시', 'Seoul', 37.5557, 127.0023, ['서울']),
    ...buildRegion('11140', 'district', '중구', 'Jung-gu', 37.5557, 127.0023),
    ...buildRegion('11440', 'district', '마포구', 'Mapo-gu', 37.555, 126.92),
    ...buildRegion('41', 'province', '경기도', 'Gyeonggi-do', 37.4, 127.0, ['경기']),
    ...buildRegion('41130', 'district', '성남시', 'Seongnam-si', 37.42, 127.13, ['분당구']),
};

export const SKILLS = {
    ...buildSkill('scaling', 'clinical', '스케일링', 'Scaling', ['스켈링']),
    ...buildSkill('sealant', 'clinical', '실란트', 'Sealant'),
    ...buildSkill('insurance_claims', 'desk', '보험청구', 'Claims', ['청구']),
    ...buildSkill('dentweb', 'software', '덴트웹', 'DentWeb'),
    ...buildSkill('meal_support', 'benefit', '식사 제공', 'Meals provided'),
};

/** @returns {import('../../services/generated/types').UserResponse} */
export function buildUser(overrides = {}) {
    return {
        id: 'user-1',
        provider: 'google',
        role: 'seeker',
        language: 'en',
        email: null,
        nickname: 'mintfloss',
        occupation: 'hygienist',
        region: '11440',
        lat: null,
        lng: null,
        isOnboarded: true,
        isSuspended: false,
        createdAt: '2027-01-01T00:00:00Z',
        ...overrides,
    };
}
