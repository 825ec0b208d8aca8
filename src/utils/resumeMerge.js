// Merges a parse result into a draft. It fills empty fields and never replaces a value.
import { nanoid } from 'nanoid';
import {
    buildRow,
    EMPTY_ROWS,
    isSameValue,
    readValue,
    ROW_LISTS,
    ROW_NAME_FIELDS,
    TEXT_FIELDS,
    writeItem,
} from './resumeDraft';
import { addSkills } from './resumeSkills';
import { compactText } from './text';

// 푸른치과의원 is 푸른치과, and 신구대학교 is 신구대.
const OPTIONAL_NAME_SUFFIX = /(의원|학교|clinic)$/;

const isBlank = value => !value || String(value).trim() === '';
const buildComparisonKey = value => compactText(String(value)).replace(/[-.,]/g, '');

function isUnused(parsedValue, keptValue) {
    return (
        !isBlank(parsedValue) && buildComparisonKey(parsedValue) !== buildComparisonKey(keptValue)
    );
}

function isSameRow(listName, row, parsedRow) {
    const [name, parsedName] = [row, parsedRow].map(each =>
        compactText(each[ROW_NAME_FIELDS[listName]] ?? '').replace(OPTIONAL_NAME_SUFFIX, ''),
    );
    // An unknown start matches any month, and a year matches each of its months.
    const [start, parsedStart] = [row.start ?? '', parsedRow.start ?? ''];
    return name === parsedName && (start.startsWith(parsedStart) || parsedStart.startsWith(start));
}

function fillRow(listName, row, parsedRow) {
    const hasKnownEnd = Boolean(row.end || row.isCurrent);
    const isEmptyField = field =>
        field === 'end' || field === 'isCurrent' ? !hasKnownEnd : isBlank(row[field]);
    const filledEntries = Object.keys(EMPTY_ROWS[listName])
        .filter(field => isEmptyField(field) && !isBlank(parsedRow[field]))
        .map(field => [field, parsedRow[field]]);
    return { ...row, ...Object.fromEntries(filledEntries) };
}

// A proposal is {path, value, excerpt, unusedValues}: what one item holds after the merge.

function proposeFields(draft, result) {
    const isEmptyField = field =>
        field === 'newGraduate' ? draft.experiences.length === 0 : isBlank(draft[field]);
    return [...TEXT_FIELDS, 'newGraduate']
        .filter(field => result[field])
        .map(field => {
            const value = isEmptyField(field) ? result[field] : draft[field];
            const unusedValues = isUnused(result[field], value)
                ? [{ field, value: result[field] }]
                : [];
            return { path: field, value, excerpt: result.excerpts[field], unusedValues };
        });
}

function proposeRows(listName, draft, result) {
    const unmatchedRows = new Set(draft[listName]);
    return result[listName].map(parsedRow => {
        const matchedRow = [...unmatchedRows].find(row => isSameRow(listName, row, parsedRow));
        unmatchedRows.delete(matchedRow);
        const row = fillRow(
            listName,
            matchedRow ?? buildRow(listName, { id: nanoid() }),
            parsedRow,
        );
        const rowName = row[ROW_NAME_FIELDS[listName]];
        const unusedValues = Object.keys(EMPTY_ROWS[listName])
            .filter(field => isUnused(parsedRow[field], row[field]))
            .map(field => ({ field, value: parsedRow[field], rowName }));
        return {
            path: `${listName}.${row.id}`,
            value: row,
            excerpt: parsedRow.excerpt,
            unusedValues,
        };
    });
}

function proposeSkills(draft, result, vocabulary) {
    const value = addSkills(draft.skills, result.skills, vocabulary);
    return { path: 'skills', value, excerpt: result.excerpts.skills, unusedValues: [] };
}

/**
 * Returns the merged draft, filledItems ({path, excerpt, previousValue}) and unusedValues
 * ({field, value, rowName?}), which were found for fields that already had a value.
 * @param {import('../services/generated/types').ParsedResume} result
 */
export function mergeParseResult(draft, result, vocabulary) {
    const proposals = [
        ...proposeFields(draft, result),
        ...ROW_LISTS.flatMap(listName => proposeRows(listName, draft, result)),
        proposeSkills(draft, result, vocabulary),
    ];
    const changes = proposals.filter(
        ({ path, value }) => !isSameValue(value, readValue(draft, path)),
    );
    const filledDraft = changes.reduce(
        (each, { path, value }) => writeItem(each, path, value),
        draft,
    );
    const autoFilled = [...new Set([...draft.autoFilled, ...changes.map(({ path }) => path)])];
    return {
        draft: { ...filledDraft, autoFilled },
        filledItems: changes.map(({ path, excerpt }) => ({
            path,
            excerpt,
            previousValue: readValue(draft, path),
        })),
        unusedValues: proposals.flatMap(proposal => proposal.unusedValues),
    };
}
