import { useTranslation } from 'react-i18next';
import { SuspensionBanner } from '../../../components/together/SuspensionBanner';
import {
    ActionButton,
    ChipField,
    FormField,
    InlineBanner,
    ScreenLayout,
} from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useEnumOptions } from '../../../hooks/useEnumOptions';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { usePublicPages } from '../../../hooks/usePublicPages';
import { CONSTRAINTS } from '../../../services/generated/schemas';
import { createStyles } from '../../../theme';

/** The screen that writing and editing a post share. children appear under the fields. */
export function PostForm({ form, title, submitLabel, onSubmit, children }) {
    const { t } = useTranslation('together');
    const styles = useStyles();
    const { isSuspended } = useCurrentUser();
    const { openLegalPage } = usePublicPages();
    const submitForm = useFormSubmit(form, onSubmit);
    return (
        <ScreenLayout
            title={title}
            dismissType="close"
            hasCardBackground
            footer={
                <ActionButton label={submitLabel} isDisabled={isSuspended} onPress={submitForm} />
            }
        >
            {isSuspended && <SuspensionBanner />}
            <InlineBanner
                tone="brand"
                icon="shield-account-outline"
                message={t('editor.privacyReminder')}
                actionLabel={t('editor.rules')}
                onAction={() => openLegalPage('terms')}
            />
            <FormField
                control={form.control}
                name="category"
                component={ChipField}
                label={t('editor.category')}
                options={useEnumOptions('PostCategory')}
                isRequired
            />
            <FormField
                control={form.control}
                name="title"
                label={t('editor.title')}
                placeholder={t('editor.titlePlaceholder')}
                constraints={CONSTRAINTS.PostContent.title}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('body')}
            />
            <FormField
                control={form.control}
                name="body"
                label={t('editor.body')}
                placeholder={t('editor.bodyPlaceholder')}
                constraints={CONSTRAINTS.PostContent.body}
                multiline
                style={styles.body}
            />
            {children}
        </ScreenLayout>
    );
}

const useStyles = createStyles(() => ({
    body: { minHeight: 220 },
}));
