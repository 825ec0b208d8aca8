// Builds regular expressions that match Hangul by initial consonants and while it is being typed.
const INITIALS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
// Index 0 stands for a syllable without a final consonant.
const FINALS = ' ㄱㄲㄳㄴㄵㄶㄷㄹㄺㄻㄼㄽㄾㄿㅀㅁㅂㅄㅅㅆㅇㅈㅊㅋㅌㅍㅎ';
// A keyboard joins these pairs, so typing ㅍㄴㄹㅁ can produce ㅍㄴㄻ.
const CONSONANTS_BY_CLUSTER = {
    ㄳ: 'ㄱㅅ',
    ㄵ: 'ㄴㅈ',
    ㄶ: 'ㄴㅎ',
    ㄺ: 'ㄹㄱ',
    ㄻ: 'ㄹㅁ',
    ㄼ: 'ㄹㅂ',
    ㄽ: 'ㄹㅅ',
    ㄾ: 'ㄹㅌ',
    ㄿ: 'ㄹㅍ',
    ㅀ: 'ㄹㅎ',
    ㅄ: 'ㅂㅅ',
};
const FIRST_SYLLABLE_CODE = '가'.charCodeAt(0);
const SYLLABLES_PER_INITIAL = 588;

function buildRange(firstCode, length) {
    return `${String.fromCharCode(firstCode)}-${String.fromCharCode(firstCode + length - 1)}`;
}

function buildCharacterPattern(character) {
    const initialIndex = INITIALS.indexOf(character);
    if (initialIndex === -1) {
        return character;
    }
    const firstCode = FIRST_SYLLABLE_CODE + initialIndex * SYLLABLES_PER_INITIAL;
    return `[${buildRange(firstCode, SYLLABLES_PER_INITIAL)}]`;
}

/** The last syllable can be unfinished: 서 can become 석, and 칫 can become 치석. */
function buildLastSyllablePattern(syllable) {
    const finalIndex = (syllable.charCodeAt(0) - FIRST_SYLLABLE_CODE) % FINALS.length;
    const openSyllableCode = syllable.charCodeAt(0) - finalIndex;
    if (finalIndex === 0) {
        return `[${buildRange(openSyllableCode, FINALS.length)}]`;
    }
    const final = FINALS[finalIndex];
    const [keptFinal, nextInitial] = CONSONANTS_BY_CLUSTER[final] ?? [FINALS[0], final];
    const keptSyllable = String.fromCharCode(openSyllableCode + FINALS.indexOf(keptFinal));
    return `(?:${syllable}|${keptSyllable}${buildCharacterPattern(nextInitial)})`;
}

/** Returns a RegExp source in which a lone consonant matches any syllable that starts with it. */
export function buildHangulPattern(word) {
    return Array.from(word)
        .flatMap(character => Array.from(CONSONANTS_BY_CLUSTER[character] ?? character))
        .map(buildCharacterPattern)
        .join('');
}

/** Like buildHangulPattern, but also matches each completion of word's last syllable. */
export function buildUnfinishedHangulPattern(word) {
    if (!/[가-힣]$/.test(word)) {
        return buildHangulPattern(word);
    }
    return buildHangulPattern(word.slice(0, -1)) + buildLastSyllablePattern(word.slice(-1));
}
