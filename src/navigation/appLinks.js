// Any app or web page can send a link, so only a UUID reaches a screen and a query is ignored.
const APP_LINK_PATTERN =
    /^hayani:\/\/(postings|ebooks|posts)\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})(?:[?#]|$)/;

const ROUTE_BUILDERS = {
    postings: postingId => ({ name: 'JobDetail', params: { postingId } }),
    ebooks: ebookId => ({ name: 'EbookDetail', params: { ebookId } }),
    posts: postId => ({ name: 'PostDetail', params: { postId } }),
};

/** Returns the route {name, params} of a hayani:// link, or null for any other URL. */
export function parseAppLink(url) {
    const match = APP_LINK_PATTERN.exec(url);
    if (!match) {
        return null;
    }
    const [, resourceName, resourceId] = match;
    return ROUTE_BUILDERS[resourceName](resourceId);
}
