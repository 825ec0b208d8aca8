import { useMemo } from 'react';
import { useGetFeeTableQuery } from '../../services/generated/endpoints';
import { buildFeeIndex, searchFees } from '../../utils/feeSearch';

// The table is large and rarely changes, so opening another fee screen does not reload it.
const MAX_AGE_SECONDS = 300;

export function useFeeTableQuery() {
    return useGetFeeTableQuery(undefined, {
        refetchOnMountOrArgChange: MAX_AGE_SECONDS,
        refetchOnFocus: false,
    });
}

/** Returns the table's query and the procedures that match search: all of them if it is empty. */
export function useFeeSearch(search) {
    const query = useFeeTableQuery();
    const allProcedures = query.data?.procedures;
    const index = useMemo(() => allProcedures && buildFeeIndex(allProcedures), [allProcedures]);
    const procedures = useMemo(
        () => (index && search ? searchFees(index, search) : allProcedures),
        [allProcedures, index, search],
    );
    return { query, procedures };
}

export const getProcedureCode = procedure => procedure.code;
