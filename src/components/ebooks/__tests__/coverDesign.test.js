import { ENUMS } from '../../../services/generated/schemas';
import { fitTitleFontSize, getShortTitle, ICONS_BY_TOPIC } from '../coverDesign';

test.each([
    ['Oral Health Surveys: Basic Methods (5th edition)', 'Oral Health Surveys'],
    ['건강보험요양급여비용 (2026년판)', '건강보험요양급여비용'],
    ['(개정판) 1:1 상담', '(개정판) 1:1 상담'],
])('the short title of "%s" is "%s"', (title, expectedTitle) => {
    expect(getShortTitle(title)).toBe(expectedTitle);
});

test('an unbreakable word gets a smaller font than the same text with spaces', () => {
    expect(fitTitleFontSize('건강보험요양급여비용')).toBeLessThan(
        fitTitleFontSize('건강보험 요양급여 비용'),
    );
});

test('every topic has a cover motif', () => {
    expect(Object.keys(ICONS_BY_TOPIC)).toEqual(ENUMS.StudyTopic);
});
