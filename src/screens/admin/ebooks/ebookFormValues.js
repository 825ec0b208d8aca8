// Converts between an EditableEbook, the editor's form values and an EbookRequest.
import { parseOptionalNumber } from '../../../utils/numberFields';

const EMPTY_EBOOK = {
    title: '',
    author: '',
    publisher: '',
    year: null,
    url: '',
    coverKey: null,
    summary: '',
    learningPoints: [],
    topic: null,
    level: 'beginner',
    language: 'ko',
    isFree: true,
    skills: [],
    keywords: '',
    recommender: '',
    recommendation: '',
};

export function buildFormValues(ebook = EMPTY_EBOOK) {
    return {
        ...Object.fromEntries(Object.keys(EMPTY_EBOOK).map(name => [name, ebook[name]])),
        year: String(ebook.year ?? ''),
        learningPoints: ebook.learningPoints.join('\n'),
    };
}

function splitLines(text) {
    return text
        .split('\n')
        .map(line => line.trim())
        .filter(Boolean);
}

/** @returns {import('../../../services/generated/types').EbookRequest} */
export function buildEbookRequest(values, isPublished) {
    return {
        ...values,
        year: parseOptionalNumber(values.year),
        learningPoints: splitLines(values.learningPoints),
        isPublished,
    };
}
