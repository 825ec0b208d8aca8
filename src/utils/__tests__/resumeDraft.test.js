import { buildEmptyResume, buildExperience } from '../../__tests__/support/resumeData';
import { buildDraft, editField, findNextMarkedPath, rebaseDraft } from '../resumeDraft';

const createDraft = fields => buildDraft(buildEmptyResume(fields));

describe('editField', () => {
    const draft = createDraft({
        experiences: [buildExperience({ start: null })],
        autoFilled: ['name', 'experiences.job'],
    });

    test('clears the mark of the edited item only', () => {
        expect(editField(draft, 'name', '한').autoFilled).toEqual(['experiences.job']);
    });

    test('keeps the mark of a row without a start', () => {
        expect(editField(draft, 'experiences.job.role', '팀장').autoFilled).toEqual(
            draft.autoFilled,
        );
    });

    test('clears the mark of a row that gets its start', () => {
        expect(editField(draft, 'experiences.job.start', '2021').autoFilled).toEqual(['name']);
    });

    test('removes the end of a job that becomes current', () => {
        const pastJob = buildExperience({ end: '2024-01', isCurrent: false });

        const { experiences } = editField(
            createDraft({ experiences: [pastJob] }),
            'experiences.job.isCurrent',
            true,
        );

        expect(experiences[0].end).toBeNull();
    });

    test('deletes a row whose last value is cleared', () => {
        const draftWithRow = editField(draft, 'education.new.school', '신');

        expect(editField(draftWithRow, 'education.new.school', '').education).toEqual([]);
    });

    test('orders rows with the current job first, then newest first', () => {
        const rows = [
            buildExperience(),
            buildExperience({ id: 'old', start: '2018', isCurrent: false }),
        ];

        const { experiences } = editField(
            createDraft({ experiences: rows }),
            'experiences.new.start',
            '2024',
        );

        expect(experiences.map(row => row.id)).toEqual(['job', 'new', 'old']);
    });
});

describe('rebaseDraft', () => {
    const base = createDraft({ name: 'A', experiences: [buildExperience()], skills: ['scaling'] });
    const rebaseChanges = (localChanges, remoteChanges) =>
        rebaseDraft(base, { ...base, ...localChanges }, { ...base, ...remoteChanges });

    test('combines changes to different fields', () => {
        expect(rebaseChanges({ name: 'B' }, { phone: '010' })).toMatchObject({
            name: 'B',
            phone: '010',
        });
    });

    test('prefers the local change to the same field', () => {
        expect(rebaseChanges({ name: 'B' }, { name: 'C' }).name).toBe('B');
    });

    test('applies a local removal and a remote addition to one list', () => {
        const { skills } = rebaseChanges({ skills: [] }, { skills: ['scaling', 'sealant'] });

        expect(skills).toEqual(['sealant']);
    });

    test('keeps a locally edited row that another device deleted', () => {
        const experiences = [{ ...base.experiences[0], duties: 'Scaling' }];

        expect(rebaseChanges({ experiences }, { experiences: [] }).experiences).toEqual(
            experiences,
        );
    });
});

test.each([
    [null, 'phone'],
    ['phone', 'skills'],
    ['skills', 'phone'],
])('the next marked path after %s is %s', (previousPath, expectedPath) => {
    const draft = createDraft({ autoFilled: ['skills', 'phone'] });

    expect(findNextMarkedPath(draft, previousPath)).toBe(expectedPath);
});
