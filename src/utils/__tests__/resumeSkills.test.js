import { SKILLS } from '../../__tests__/support/referenceData';
import { suggestSkills } from '../resumeSkills';

test.each([
    ['스켈링이랑 보험 청구를 했어요', ['scaling', 'insurance_claims']],
    ['Placed sealants; filed each claim', ['sealant', 'insurance_claims']],
    ['Descaling the kettle, disclaimers', []],
    ['식사 제공', []],
])('the duties "%s" suggest %j', (duties, expectedIds) => {
    expect(suggestSkills(duties, [], SKILLS)).toEqual(expectedIds);
});

test('a skill that is listed under an alias is not suggested', () => {
    expect(suggestSkills('스케일링', ['스켈링'], SKILLS)).toEqual([]);
});
