const PAGE_SIZE = 200;

/**
 * Answers POST /journal/sync by accepting each mutation, unless its text is in rejectedTexts.
 * Merging is tested against the real server, in pytest and in the simulation.
 */
export function createJournalServer(initialContents = []) {
    const changes = initialContents.map((content, index) => ({ id: `record-${index}`, content }));
    const mutations = [];
    const rejectedTexts = [];

    function applyMutation(mutation) {
        const { mutationId, recordId, content } = mutation;
        mutations.push(mutation);
        if (rejectedTexts.includes(content?.text)) {
            return { mutationId, error: { code: 'validation_failed' } };
        }
        changes.push({ id: recordId, content });
        return { mutationId, record: changes.at(-1) };
    }

    function handleSync(request) {
        const results = request.mutations.map(applyMutation);
        const records = changes.slice(request.sinceRevision, request.sinceRevision + PAGE_SIZE);
        const revision = request.sinceRevision + records.length;
        return { results, records, revision, hasMore: revision < changes.length };
    }

    return {
        mutations,
        rejectedTexts,
        handleSync,
        http: { sendRequest: jest.fn(async ({ data }) => handleSync(data)) },
    };
}
