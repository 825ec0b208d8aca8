import { REGIONS } from '../../__tests__/support/referenceData';
import { searchDistricts } from '../regionSearch';

test.each([
    ['마포', ['11440']],
    ['MAPO', ['11440']],
    ['분당', ['41130']],
    ['서울 중구', ['11140']],
    ['서울', ['11140', '11440']],
    ['부산', []],
])('"%s" finds %j', (searchText, expectedCodes) => {
    expect(searchDistricts(REGIONS, searchText).map(({ code }) => code)).toEqual(expectedCodes);
});
