import { SKILLS } from '../../__tests__/support/referenceData';
import {
    buildEmptyResume,
    buildExperience,
    buildParsedResume,
} from '../../__tests__/support/resumeData';
import { buildDraft } from '../resumeDraft';
import { mergeParseResult } from '../resumeMerge';

function mergeFields(draftFields, parsedFields) {
    return mergeParseResult(
        buildDraft(buildEmptyResume(draftFields)),
        buildParsedResume(parsedFields),
        SKILLS,
    );
}

function mergeExperiences(rowFields, parsedRowFields) {
    return mergeFields(
        { experiences: [buildExperience(rowFields)] },
        { experiences: [buildExperience(parsedRowFields)] },
    );
}

test('fills and marks an empty field', () => {
    const { draft } = mergeFields({}, { name: '한서윤' });

    expect(draft).toMatchObject({ name: '한서윤', autoFilled: ['name'] });
});

test('keeps an existing value and reports the parsed one as unused', () => {
    const { draft, unusedValues } = mergeFields({ name: '한서' }, { name: '한서윤' });

    expect(draft).toMatchObject({ name: '한서', autoFilled: [] });
    expect(unusedValues).toEqual([{ field: 'name', value: '한서윤' }]);
});

test('does not report a value that differs only in separators', () => {
    const { unusedValues } = mergeFields({ phone: '01001234567' }, { phone: '010-0123-4567' });

    expect(unusedValues).toEqual([]);
});

test('fills only the empty fields of a matching row', () => {
    const { draft } = mergeExperiences({}, { role: 'Team lead', duties: 'Scaling' });

    expect(draft.experiences).toEqual([buildExperience({ duties: 'Scaling' })]);
    expect(draft.autoFilled).toEqual(['experiences.job']);
});

test.each([
    ['the name has a legal suffix', { clinicName: '푸른 치과의원' }, 1],
    ['only the start year is known', { start: '2022' }, 1],
    ['the start month differs', { start: '2019-03' }, 2],
    ['the name differs', { clinicName: '새봄치과' }, 2],
])('matches rows by name and start when %s', (_, parsedFields, rowCount) => {
    const { draft } = mergeExperiences(
        { clinicName: '푸른치과' },
        { clinicName: '푸른치과', ...parsedFields },
    );

    expect(draft.experiences).toHaveLength(rowCount);
});

test('gives a current job no end date', () => {
    const { draft } = mergeExperiences({}, { end: '2024-01', isCurrent: false });

    expect(draft.experiences).toMatchObject([{ end: null, isCurrent: true }]);
});

test('does not flag a user with experience as a new graduate', () => {
    const { draft } = mergeFields({ experiences: [buildExperience()] }, { newGraduate: true });

    expect(draft.newGraduate).toBe(false);
});

test('adds new skills as one item', () => {
    const { draft } = mergeFields(
        { skills: ['scaling'] },
        { skills: ['스케일링', '덴트웹', '수어'] },
    );

    expect(draft).toMatchObject({ skills: ['scaling', 'dentweb', '수어'], autoFilled: ['skills'] });
});

test('fills nothing when the same result is merged again', () => {
    const parsedFields = {
        name: '한서윤',
        experiences: [buildExperience(), buildExperience({ clinicName: null, start: null })],
        education: [{ school: '신구대', major: null, start: null, end: '2021' }],
        skills: ['수어'],
    };
    const { draft } = mergeFields({}, parsedFields);

    expect(mergeFields(draft, parsedFields)).toEqual({ draft, filledItems: [], unusedValues: [] });
});
