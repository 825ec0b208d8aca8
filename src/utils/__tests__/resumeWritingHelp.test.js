import { readFileSync } from 'node:fs';
import { SKILLS } from '../../__tests__/support/referenceData';
import messages from '../../i18n/locales/en/resume.json';
import { appendDutyLines } from '../resumeDuties';
import { suggestSkills } from '../resumeSkills';

const skillLookup = { skills: SKILLS, getSkillLabel: id => SKILLS[id].nameEn };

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

test('drafted lines follow the typed duties', () => {
    expect(appendDutyLines('Opened the clinic\n', ['dentweb', 'sealant'], skillLookup)).toBe(
        'Opened the clinic\nPlaced pit and fissure sealants\nWorked with DentWeb',
    );
});

test('a drafted line is not repeated', () => {
    const duties = appendDutyLines('', ['sealant'], skillLookup);

    expect(appendDutyLines(duties, ['sealant'], skillLookup)).toBe(duties);
});

test("every clinical and desk skill of the server's vocabulary has a duty phrase", () => {
    const skillIds = readFileSync('server/content/skills.csv', 'utf8').match(
        /^\w+(?=,(clinical|desk),)/gm,
    );

    expect(Object.keys(messages.duties.phrases)).toEqual([...skillIds]);
});
