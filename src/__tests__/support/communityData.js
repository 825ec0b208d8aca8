const AUTHORED_CONTENT = {
    author: { nickname: 'mintfloss', occupation: 'hygienist' },
    isOwn: false,
    createdAt: '2027-01-09T01:00:00Z',
};

/** @returns {import('../../services/generated/types').PostDetail} */
export function buildPost(overrides = {}) {
    return {
        ...AUTHORED_CONTENT,
        id: 'post-1',
        category: 'clinical',
        title: 'Wrist pain after a day of scaling',
        excerpt: 'Which grip',
        body: 'Which grip helped you most?',
        isLiked: false,
        likeCount: 4,
        commentCount: 0,
        status: 'visible',
        hidden: false,
        editedAt: null,
        ...overrides,
    };
}

/** @returns {import('../../services/generated/types').CommentResponse} */
export function buildComment(overrides = {}) {
    return {
        ...AUTHORED_CONTENT,
        id: 'comment-1',
        body: 'Thicker handles.',
        isByPostAuthor: false,
        ...overrides,
    };
}
