import { formatHostname } from '../urls';

test.each([
    'https://www.news.example',
    'https://news.example:8443/article?id=1',
    'https://ministry.example@news.example/',
    'https://news.example/@ministry.example',
    'https://news.example\\@ministry.example',
    'https://news.example?from=@ministry.example',
])('the hostname of %s is news.example', url => {
    expect(formatHostname(url)).toBe('news.example');
});
