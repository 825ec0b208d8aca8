import { getHostname } from '../urls';

test.each([
    'https://news.example',
    'https://news.example:8443/article?id=1',
    'https://ministry.example@news.example/',
    'https://news.example/@ministry.example',
    'https://news.example\\@ministry.example',
    'https://news.example?from=@ministry.example',
])('the hostname of %s is news.example', url => {
    expect(getHostname(url)).toBe('news.example');
});
