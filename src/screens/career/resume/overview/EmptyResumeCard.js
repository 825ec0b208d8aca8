import { useTranslation } from 'react-i18next';
import { ActionButton, AppText, Card, CharacterView, VStack } from '../../../../components/ui';
import { useFillActions } from '../fill/useFillActions';

export function EmptyResumeCard() {
    const { t } = useTranslation('resume');
    const { isFilling, choosePdf, openNotes } = useFillActions();
    return (
        <Card gap="lg">
            <VStack gap="xs" align="center">
                <CharacterView size={120} tool="chart" />
                <AppText variant="subheading" align="center" role="heading">
                    {t('overview.emptyTitle')}
                </AppText>
                <AppText variant="secondary" align="center">
                    {t('overview.emptyDescription')}
                </AppText>
            </VStack>
            <VStack gap="sm">
                <ActionButton
                    label={t('fill.uploadPdf')}
                    icon="file-upload-outline"
                    isDisabled={isFilling}
                    onPress={choosePdf}
                />
                <ActionButton
                    label={t('fill.fromNotes')}
                    icon="creation"
                    variant="tinted"
                    isDisabled={isFilling}
                    onPress={openNotes}
                />
            </VStack>
        </Card>
    );
}
