import { findDiscriminatoryPhrases } from '../postings/discriminatoryWording';

test.each([
    '여성만',
    '여직원',
    '남성 우대',
    '미혼',
    '용모 단정',
    '20대 여성',
    '35세 이하',
    'Women only',
])('finds "%s"', phrase => {
    expect(findDiscriminatoryPhrases(`치과위생사 ${phrase} 모집`)).toEqual([phrase]);
});

test.each(['유니트체어 20대', '12세 이하 레진 청구', '여성 원장님', 'Under 40 hours a week'])(
    'ignores "%s"',
    text => {
        expect(findDiscriminatoryPhrases(text)).toEqual([]);
    },
);
