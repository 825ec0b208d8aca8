// Relates a résumé's skills, which are ids or free text, to the vocabulary of useSkills.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { compactText } from './text';

export const DUTY_SKILL_KINDS = ['clinical', 'desk', 'software'];
export const RESUME_SKILL_KINDS = [...DUTY_SKILL_KINDS, 'certificate'];

const listNames = skill => [skill.nameKo, skill.nameEn, skill.shortNameKo, skill.shortNameEn];
const listNamesAndAliases = skill => [...listNames(skill), ...skill.aliases];

const indexSkillIds = weakMapMemoize(
    (vocabulary, listTerms) =>
        new Map(
            Object.values(vocabulary)
                .filter(skill => RESUME_SKILL_KINDS.includes(skill.kind))
                .flatMap(skill =>
                    [skill.id, ...listTerms(skill)].map(term => [compactText(term), skill.id]),
                ),
        ),
);

function findSkillId(text, vocabulary, listTerms) {
    return indexSkillIds(vocabulary, listTerms).get(compactText(text));
}

/** Returns the posting tag that skill stands for, or undefined. */
export function findTagId(skill, vocabulary) {
    return findSkillId(skill, vocabulary, listNamesAndAliases);
}

/**
 * Returns skills followed by each of texts that it lacks. A vocabulary name becomes its id. An
 * alias stays text, because "CBCT" says more than "Radiography".
 */
export function addSkills(skills, texts, vocabulary) {
    const normalizeSkill = text => findSkillId(text, vocabulary, listNames) ?? text.trim();
    const keys = new Set(skills.map(skill => compactText(normalizeSkill(skill))));
    const result = [...skills];
    for (const skill of texts.map(normalizeSkill)) {
        if (!keys.has(compactText(skill))) {
            keys.add(compactText(skill));
            result.push(skill);
        }
    }
    return result;
}

/** Returns the lower-case Latin words of text in the singular, each between spaces. */
function padLatinWords(text) {
    const words = text.toLowerCase().split(/[^a-z]+/);
    return ` ${words.map(word => word.replace(/([a-z]{3})s$/, '$1')).join(' ')} `;
}

/** A Korean term takes particles, so it matches anywhere. A Latin term matches whole words. */
function createTermMatcher(text) {
    const latinWords = padLatinWords(text);
    return term =>
        /[가-힣]/.test(term)
            ? text.includes(term) || text.includes(term.replace(/ /g, ''))
            : latinWords.includes(padLatinWords(term));
}

/** Returns the ids of the skills that duties mentions and skills lacks. */
export function suggestSkills(duties, skills, vocabulary) {
    const isMentioned = createTermMatcher(duties.normalize('NFC'));
    const listedIds = skills.map(skill => findTagId(skill, vocabulary));
    return Object.values(vocabulary)
        .filter(skill => DUTY_SKILL_KINDS.includes(skill.kind) && !listedIds.includes(skill.id))
        .filter(skill => listNamesAndAliases(skill).some(isMentioned))
        .map(skill => skill.id);
}
