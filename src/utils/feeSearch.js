// Searches fee procedures on the device by code, name, alias or initial consonants.
import { buildHangulPattern, buildUnfinishedHangulPattern } from './hangulPattern';
import { compactText } from './text';

const FIELD_SEPARATOR = ';';
const MAX_QUERY_LENGTH = 100;

/** Keeps letters and digits only, so the result is also safe inside a regular expression. */
function normalizeField(text) {
    return compactText(text).replace(/[^0-9a-zㄱ-ㅎ가-힣]/g, '');
}

/** @param {import('../services/generated/types').FeeTableProcedure[]} procedures */
export function buildFeeIndex(procedures) {
    return procedures.map(procedure => {
        const { name, nameEn, aliases, rates } = procedure;
        const codes = new Set(rates.map(rate => rate.code));
        const fields = [...codes, name, nameEn, ...aliases].map(normalizeField);
        return { procedure, text: ['', ...fields, ''].join(FIELD_SEPARATOR) };
    });
}

/** Orders entries by their best match of phrase: a whole field, a field's start, any part, none. */
function rankEntries(entries, phrase) {
    const pattern = buildHangulPattern(phrase);
    const rankMatchers = [
        FIELD_SEPARATOR + pattern + FIELD_SEPARATOR,
        FIELD_SEPARATOR + pattern,
        pattern,
        '',
    ].map(source => new RegExp(source));
    const entriesByRank = rankMatchers.map(() => []);
    for (const entry of entries) {
        entriesByRank[rankMatchers.findIndex(matcher => matcher.test(entry.text))].push(entry);
    }
    return entriesByRank.flat();
}

/** Returns the procedures that match every word of query, best match first. */
export function searchFees(index, query) {
    const words = query.slice(0, MAX_QUERY_LENGTH).split(/\s+/).map(normalizeField).filter(Boolean);
    if (words.length === 0) {
        return [];
    }
    const matchers = words.map(word => new RegExp(buildUnfinishedHangulPattern(word)));
    const entries = index.filter(({ text }) => matchers.every(matcher => matcher.test(text)));
    return rankEntries(entries, words.join('')).map(entry => entry.procedure);
}
