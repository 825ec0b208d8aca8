// Korean law forbids hiring by sex, age, marital status or appearance. These model-written
// patterns only warn, because a match can be harmless.
const PATTERNS = [
    /(?:여성|남성|여자|남자)\s?(?:분\s?)?(?:만|우대|선호)/,
    /[여남]직원/,
    /미혼/,
    /(?:용모|외모)\s?(?:단정|준수)/,
    /[2-5]0대(?:만|\s?(?:우대|선호|초반|중반|후반|이하|여성|남성))/,
    /[2-6]\d세\s?(?:이하|미만|까지)/,
    /\b(?:wom[ae]n|m[ae]n|females?|males?) (?:only|preferred)\b/,
    /\b(?:unmarried|good[- ]looking)\b/,
    /\bunder (?:the age of [2-6]\d|[2-6]\d years old)\b/,
    /\bin (?:their|your) [2-5]0s\b/,
];
const COMBINED_PATTERN = new RegExp(PATTERNS.map(pattern => pattern.source).join('|'), 'gi');

export function findDiscriminatoryPhrases(text) {
    return [...new Set(text.normalize('NFC').match(COMBINED_PATTERN))];
}
