import { useTranslation } from 'react-i18next';
import { PostingDescription } from '../../../components/career/PostingDescription';
import { PostingFacts } from '../../../components/career/PostingFacts';
import { PostingHeadline } from '../../../components/career/PostingHeadline';
import { ActionButton, InlineBanner, ScreenLayout } from '../../../components/ui';

export function PostingPreviewScreen({ navigation, route }) {
    const { t } = useTranslation('recruiter');
    const { posting } = route.params;
    return (
        <ScreenLayout
            title={t('actions.preview')}
            footer={
                <ActionButton
                    label={t('editor.closePreview')}
                    variant="tinted"
                    onPress={navigation.goBack}
                />
            }
        >
            <PostingHeadline posting={posting} isVerified />
            <InlineBanner icon="eye-outline" message={t('editor.previewNotice')} />
            <PostingFacts posting={posting} />
            <PostingDescription posting={posting} />
        </ScreenLayout>
    );
}
