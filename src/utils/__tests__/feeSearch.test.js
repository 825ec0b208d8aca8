import { buildProcedure, buildRate } from '../../__tests__/support/growData';
import { buildFeeIndex, searchFees } from '../feeSearch';

function buildEntry(codes, name, nameEn, aliases = []) {
    const rates = codes.map(code => buildRate(2026, 1000, { code }));
    return buildProcedure({ code: codes[0], name, nameEn, aliases, rates });
}

const index = buildFeeIndex([
    buildEntry(['G9701', 'G9703'], '파노라마 일반', 'Panoramic View'),
    buildEntry(['U2221'], '치주치료후처치-치석제거 후', 'Treatment After Scaling'),
    buildEntry(['U2233'], '치석제거[전악]', 'Scaling (full mouth)', ['스케일링']),
]);

const findCodes = query => searchFees(index, query).map(procedure => procedure.code);

test.each([
    ['a lower-case code', 'u2233', ['U2233']],
    ["another tier's code", 'G9703', ['G9701']],
    ['an alias', '스케일링', ['U2233']],
    ['decomposed Hangul', '스케일링'.normalize('NFD'), ['U2233']],
    ['words in another order', '전악 치석', ['U2233']],
    ['other spacing', '파노라마일반', ['G9701']],
    ['initials that the keyboard joined', 'ㅍㄴㄻ', ['G9701']],
    ['nothing for regular expression syntax', '.*[', []],
    ['nothing for an unknown name', '러버댐', []],
])('matches %s', (_, query, expectedCodes) => {
    expect(findCodes(query)).toEqual(expectedCodes);
});

test.each(['SCALING', '치석제거', '치석 제거', 'ㅊㅅㅈㄱ', '치석ㅈㄱ'])(
    'ranks a name that starts with %s first',
    query => {
        expect(findCodes(query)).toEqual(['U2233', 'U2221']);
    },
);

test.each(['ㅅ', '스', '슼', '스케', '스켕', '스케이', '스케일', '스케일ㄹ', '스케일리'])(
    'keeps the match at the keystroke %s',
    query => {
        expect(findCodes(query)).toContain('U2233');
    },
);

test('splits an unfinished final cluster', () => {
    expect(findCodes('파노라마읿')).toEqual(['G9701']);
});
