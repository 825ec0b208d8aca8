// Pure operations on a résumé draft, which has the fields of ResumeRequest with '' for absent text.
// An item is what the user confirms: its path is a field name, or <list>.<row id> for a row.
// A field path is an item path, plus .<field> inside a row.

export const TEXT_FIELDS = ['name', 'phone', 'email', 'licenceNo'];
export const ROW_LISTS = ['experiences', 'education'];
export const EMPTY_ROWS = {
    experiences: { clinicName: '', role: '', start: null, end: null, isCurrent: false, duties: '' },
    education: { school: '', major: '', start: null, end: null },
};
export const ROW_NAME_FIELDS = { experiences: 'clinicName', education: 'school' };
export const REQUIRED_ROW_FIELDS = { experiences: ['clinicName', 'start'], education: ['school'] };

export const isSameValue = (first, second) => JSON.stringify(first) === JSON.stringify(second);

/** Returns whether path is parentPath or lies below it. */
export const isWithinPath = (path, parentPath) => `${path}.`.startsWith(`${parentPath}.`);

export const getItemPath = fieldPath => fieldPath.split('.', 2).join('.');

/** Spreading the empty row first gives all rows the key order that isSameValue relies on. */
export const buildRow = (listName, fields) => ({ ...EMPTY_ROWS[listName], ...fields });

/** @param {import('../services/generated/types').ResumeResponse} resume */
export function buildDraft(resume) {
    return {
        ...Object.fromEntries(TEXT_FIELDS.map(field => [field, resume[field] ?? ''])),
        newGraduate: resume.newGraduate,
        experiences: resume.experiences.map(row => buildRow('experiences', row)),
        education: resume.education.map(row => buildRow('education', row)),
        skills: resume.skills,
        autoFilled: resume.autoFilled,
    };
}

/** @returns {import('../services/generated/types').ResumeRequest} */
export function buildResumeRequest(draft) {
    return {
        ...draft,
        email: draft.email.trim() || null,
        licenceNo: draft.licenceNo.trim() || null,
    };
}

export function isEmptyDraft(draft) {
    return Object.values(draft).every(value => !value || value.length === 0);
}

/** Returns the paths of all items in the editor's order. */
function listItemPaths(draft) {
    const rowPaths = ROW_LISTS.flatMap(name => draft[name].map(row => `${name}.${row.id}`));
    return [...TEXT_FIELDS, 'newGraduate', ...rowPaths, 'skills'];
}

/** Returns the first marked item after previousPath, continuing from the top after the last. */
export function findNextMarkedPath(draft, previousPath) {
    const paths = listItemPaths(draft);
    const laterPaths = paths.slice(paths.indexOf(previousPath) + 1);
    return [...laterPaths, ...paths].find(path => draft.autoFilled.includes(path));
}

/** Returns the value at an item or field path. An absent row is null, and its fields are empty. */
export function readValue(draft, path) {
    const [name, rowId, field] = path.split('.');
    if (!rowId) {
        return draft[name];
    }
    const row = draft[name].find(({ id }) => id === rowId) ?? null;
    return field ? buildRow(name, row)[field] : row;
}

function compareRowsByRecency(first, second) {
    const getDate = row => row.start ?? row.end ?? '';
    const currentOrder = Number(Boolean(second.isCurrent)) - Number(Boolean(first.isCurrent));
    return currentOrder || getDate(second).localeCompare(getDate(first));
}

/** Sets an item and leaves its mark unchanged. value=null deletes a row. */
export function writeItem(draft, itemPath, value) {
    const [name, rowId] = itemPath.split('.');
    if (!rowId) {
        return { ...draft, [name]: value };
    }
    const rows = readValue(draft, itemPath)
        ? draft[name].map(row => (row.id === rowId ? value : row))
        : [...draft[name], value];
    return { ...draft, [name]: rows.filter(Boolean).sort(compareRowsByRecency) };
}

/** Returns the fields that a row needs before it can be confirmed. */
export function listMissingFields(draft, itemPath) {
    const [name, rowId] = itemPath.split('.');
    const row = rowId && readValue(draft, itemPath);
    return row ? REQUIRED_ROW_FIELDS[name].filter(field => !row[field]?.trim()) : [];
}

function clearMark(draft, itemPath) {
    return { ...draft, autoFilled: draft.autoFilled.filter(path => path !== itemPath) };
}

/** Removes what AI fill put into an item by restoring previousValue. */
export function revertItem(draft, itemPath, previousValue) {
    return clearMark(writeItem(draft, itemPath, previousValue), itemPath);
}

/** Clears the item's mark, unless the item lacks a required field. */
export function confirmItem(draft, itemPath) {
    return listMissingFields(draft, itemPath).length > 0 ? draft : clearMark(draft, itemPath);
}

/** Sets an item as the user's own edit, which also confirms it. */
export function editItem(draft, itemPath, value) {
    return confirmItem(writeItem(draft, itemPath, value), itemPath);
}

/** Sets one field as the user's own edit. A row exists while any of its fields has a value. */
export function editField(draft, fieldPath, value) {
    const [name, rowId, field] = fieldPath.split('.');
    if (!rowId) {
        return editItem(draft, name, value);
    }
    const itemPath = `${name}.${rowId}`;
    const row = buildRow(name, { ...readValue(draft, itemPath), id: rowId, [field]: value });
    if (row.isCurrent) {
        row.end = null;
    }
    const hasContent = Object.keys(EMPTY_ROWS[name]).some(key => row[key]);
    return editItem(draft, itemPath, hasContent ? row : null);
}

const mergeValue = (base, local, remote) => (isSameValue(local, base) ? remote : local);

function mergeList(base, local, remote) {
    const getKey = element => element.id ?? element;
    const findElement = (list, key) => list.find(element => getKey(element) === key);
    return [...new Set([...local, ...remote].map(getKey))]
        .map(key => mergeValue(...[base, local, remote].map(list => findElement(list, key))))
        .filter(Boolean);
}

/**
 * Applies the changes between base and local to remote, the latest saved résumé, so that a draft
 * does not undo what another device saved. Where both changed an item, local wins.
 */
export function rebaseDraft(base, local, remote) {
    const draft = Object.fromEntries(
        Object.keys(remote).map(field => {
            const merge = Array.isArray(remote[field]) ? mergeList : mergeValue;
            return [field, merge(base[field], local[field], remote[field])];
        }),
    );
    const itemPaths = listItemPaths(draft);
    return { ...draft, autoFilled: draft.autoFilled.filter(path => itemPaths.includes(path)) };
}
