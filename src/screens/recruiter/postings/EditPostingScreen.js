import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ACTIVE_STAGES } from '../../../components/career/applicationStatuses';
import { DiscardGuard, FormLoader, InlineBanner } from '../../../components/ui';
import { useEditorExit } from '../../../hooks/useEditorExit';
import {
    useGetClinicPostingQuery,
    useUpdatePostingMutation,
} from '../../../services/generated/endpoints';
import { PostingFormLayout } from './PostingFormLayout';
import { buildFormValues, buildPostingRequest } from './postingFormValues';

function EditPostingForm({ title, posting }) {
    const { t } = useTranslation('recruiter');
    const [updatePosting] = useUpdatePostingMutation();
    const form = useForm({ defaultValues: buildFormValues(posting) });
    const { hasChanges, exitEditor } = useEditorExit(form);
    const hasActiveApplicants = ACTIVE_STAGES.some(stage => posting.applicantCounts[stage] > 0);

    async function savePosting(values) {
        const postingRequest = buildPostingRequest(values);
        await updatePosting({ postingId: posting.id, postingRequest }).unwrap();
        exitEditor(t('editor.saved'));
    }

    return (
        <PostingFormLayout
            title={title}
            form={form}
            submitLabel={t('actions.save')}
            onSubmit={savePosting}
        >
            {hasActiveApplicants && <InlineBanner message={t('editor.termsNotice')} />}
            <DiscardGuard hasChanges={hasChanges} />
        </PostingFormLayout>
    );
}

export function EditPostingScreen({ route }) {
    const { t } = useTranslation('recruiter');
    const postingQuery = useGetClinicPostingQuery({ postingId: route.params.postingId });
    const title = t('editor.editTitle');
    return (
        <FormLoader title={title} query={postingQuery}>
            {posting => <EditPostingForm title={title} posting={posting} />}
        </FormLoader>
    );
}
