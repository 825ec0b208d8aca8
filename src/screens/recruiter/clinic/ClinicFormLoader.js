import { FormLoader } from '../../../components/ui';
import { useGetOwnClinicQuery } from '../../../services/generated/endpoints';

/** Loads the recruiter's clinic, then renders Form with the props title and clinic. */
export function ClinicFormLoader({ title, Form }) {
    const clinicQuery = useGetOwnClinicQuery();
    return (
        <FormLoader title={title} query={clinicQuery}>
            {({ clinic }) => <Form title={title} clinic={clinic} />}
        </FormLoader>
    );
}
