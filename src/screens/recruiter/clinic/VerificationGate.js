import { getVisibleData, ScrollBody } from '../../../components/ui';
import { useGetOwnClinicQuery } from '../../../services/generated/endpoints';
import { VerificationStatus } from './VerificationStatus';

/** Renders children for an approved clinic, and the state of the verification otherwise. */
export function VerificationGate({ children }) {
    const clinicQuery = useGetOwnClinicQuery();
    if (getVisibleData(clinicQuery)?.clinic?.status === 'approved') {
        return children;
    }
    return (
        <ScrollBody onRefresh={clinicQuery.refetch}>
            <VerificationStatus clinicQuery={clinicQuery} />
        </ScrollBody>
    );
}
