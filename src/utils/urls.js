export const isHttpsUrl = url => /^https:\/\//i.test(url);

/** React Native's URL class is not used, because it reads an @ in the path as a user name's end. */
export function formatHostname(url) {
    const authority = url.split(/[/\\?#]/)[2] ?? '';
    return authority
        .split('@')
        .at(-1)
        .replace(/^www\.|:\d+$/g, '');
}
