// The mutations that the server has not acknowledged, in one queue per record.
// Memory changes only after the corresponding write has succeeded.

/** Returns mutation, preceded by the mutations of queue from which it derives. */
function listLineage(queue, mutation) {
    const previous = queue.find(({ mutationId }) => mutationId === mutation.previousMutationId);
    return previous ? [...listLineage(queue, previous), mutation] : [mutation];
}

export function createOutbox(table) {
    const queuesByRecordId = new Map();
    let lastSequenceNumber = 0;

    const getQueue = recordId => queuesByRecordId.get(recordId) ?? [];

    function enqueueMutation(mutation) {
        queuesByRecordId.set(mutation.recordId, [...getQueue(mutation.recordId), mutation]);
        lastSequenceNumber = mutation.sequenceNumber;
    }

    function findMutation({ recordId, mutationId }) {
        return getQueue(recordId).find(mutation => mutation.mutationId === mutationId);
    }

    return {
        getRecordIds: () => [...queuesByRecordId.keys()],
        countRecords: () => queuesByRecordId.size,
        getLatestMutation: recordId => getQueue(recordId).at(-1),

        async loadMutations() {
            const mutations = await table.readAllValues();
            queuesByRecordId.clear();
            mutations
                .sort((first, second) => first.sequenceNumber - second.sequenceNumber)
                .forEach(enqueueMutation);
        },

        async appendMutation(fields) {
            const mutation = { ...fields, sequenceNumber: lastSequenceNumber + 1 };
            await table.writeValues([[mutation.mutationId, mutation]]);
            enqueueMutation(mutation);
        },

        /**
         * Yields each record's first mutation that is not rejected. The server never applied its
         * rejected predecessors, so it starts from their base. `lineage` lists them and itself.
         */
        *iterateOutgoingMutations() {
            for (const queue of queuesByRecordId.values()) {
                const mutation = queue.find(({ errorCode }) => !errorCode);
                if (mutation) {
                    const lineage = listLineage(queue, mutation);
                    const [{ base, previousMutationId }] = lineage;
                    yield { ...mutation, base, previousMutationId, lineage };
                }
            }
        },

        async rejectMutation(outgoingMutation, errorCode) {
            const mutation = findMutation(outgoingMutation);
            await table.writeValues([[mutation.mutationId, { ...mutation, errorCode }]]);
            mutation.errorCode = errorCode;
        },

        async deleteMutations(mutations) {
            await table.deleteValues(mutations.map(({ mutationId }) => mutationId));
            for (const { recordId, mutationId } of mutations) {
                const queue = getQueue(recordId).filter(each => each.mutationId !== mutationId);
                if (queue.length > 0) {
                    queuesByRecordId.set(recordId, queue);
                } else {
                    queuesByRecordId.delete(recordId);
                }
            }
        },
    };
}
