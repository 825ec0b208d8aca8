import { readFileSync } from 'node:fs';
import { SKILLS } from '../../__tests__/support/referenceData';
import messages from '../../i18n/locales/en/resume.json';
import { appendDutyLines } from '../resumeDuties';

const skillLookup = { skills: SKILLS, getSkillLabel: id => SKILLS[id].nameEn };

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
