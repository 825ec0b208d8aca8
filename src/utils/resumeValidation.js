// Field errors of a résumé draft, keyed by the field paths of resumeDraft.js.
import { i18n } from '../i18n';
import { CONSTRAINTS } from '../services/generated/schemas';
import { getFieldErrorMessage } from './errorMessages';
import { findViolation } from './fieldValidation';
import { EMPTY_ROWS, readValue, REQUIRED_ROW_FIELDS, ROW_LISTS, TEXT_FIELDS } from './resumeDraft';

const ROW_CONSTRAINTS = { experiences: CONSTRAINTS.Experience, education: CONSTRAINTS.Education };

export function getFieldConstraints(fieldPath) {
    const [name, , field] = fieldPath.split('.');
    return field ? ROW_CONSTRAINTS[name][field] : CONSTRAINTS.ResumeRequest[name];
}

function listFieldPaths(draft) {
    const rowFieldPaths = ROW_LISTS.flatMap(name =>
        draft[name].flatMap(row =>
            Object.keys(EMPTY_ROWS[name]).map(field => `${name}.${row.id}.${field}`),
        ),
    );
    return [...TEXT_FIELDS, ...ROW_LISTS, ...rowFieldPaths, 'skills'];
}

export function findDraftErrors(draft) {
    const entries = listFieldPaths(draft).map(path => {
        const [name, , field] = path.split('.');
        const isRequired = REQUIRED_ROW_FIELDS[name]?.includes(field);
        return [path, findViolation(readValue(draft, path), getFieldConstraints(path), isRequired)];
    });
    return Object.fromEntries(entries.filter(([, error]) => error));
}

/** Returns the errors that prevent saving. A row under review can be saved without its start. */
export function findSaveErrors(draft) {
    const errors = findDraftErrors(draft);
    draft.autoFilled.forEach(itemPath => delete errors[`${itemPath}.start`]);
    return errors;
}

/** Converts the server's index paths, such as experiences.0.end, to field paths of draft. */
export function convertServerErrors(fields, draft) {
    const entries = Object.entries(fields).map(([serverPath, error]) => {
        const [name, index, field] = serverPath.split('.');
        return [field ? `${name}.${draft[name][index].id}.${field}` : name, error];
    });
    return Object.fromEntries(entries);
}

export function getDraftErrorMessage(fieldPath, error) {
    const hasFormatExample = fieldPath === 'phone' || fieldPath === 'email';
    return hasFormatExample ? i18n.t(`resume:formats.${fieldPath}`) : getFieldErrorMessage(error);
}

export function getFieldLabel(fieldPath) {
    const field = fieldPath.split('.').at(-1);
    return i18n.t([`resume:fields.${field}`, `resume:sections.${field}`]);
}
