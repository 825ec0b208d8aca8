import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard, FormLoader, InlineBanner } from '../../../components/ui';
import { useGetClinicPostingQuery } from '../../../services/generated/endpoints';
import { PostingFormLayout } from './PostingFormLayout';
import { buildFormValues, getDefaultDeadline } from './postingFormValues';
import { addIdempotencyKey, usePublishPosting } from './usePublishPosting';

function RepostForm({ title, posting }) {
    const { t } = useTranslation('recruiter');
    const values = { ...buildFormValues(posting), closesOn: getDefaultDeadline() };
    const form = useForm({ defaultValues: addIdempotencyKey(values) });
    const { publishPosting, isPublished } = usePublishPosting(form);
    return (
        <PostingFormLayout
            title={title}
            form={form}
            submitLabel={t('editor.publish')}
            onSubmit={publishPosting}
        >
            {posting.removalReason ? (
                <InlineBanner
                    tone="critical"
                    icon="flag-outline"
                    message={t('errors.same_as_removed_posting')}
                />
            ) : (
                <InlineBanner message={t('editor.repostNotice')} />
            )}
            <DiscardGuard hasChanges={form.formState.isDirty && !isPublished} />
        </PostingFormLayout>
    );
}

/** Publishes a copy of a closed posting as a new one. */
export function RepostScreen({ route }) {
    const { t } = useTranslation('recruiter');
    const postingQuery = useGetClinicPostingQuery({ postingId: route.params.postingId });
    const title = t('postings.repost');
    return (
        <FormLoader title={title} query={postingQuery}>
            {posting => <RepostForm title={title} posting={posting} />}
        </FormLoader>
    );
}
