import { useTranslation } from 'react-i18next';
import { AppText, HStack, ProgressMeter, VStack } from '../ui';

export function ReadingProgress({ percent }) {
    const { t } = useTranslation('ebooks');
    return (
        <HStack gap="sm">
            <VStack isFlexible>
                <ProgressMeter progress={percent / 100} label={t('progress.title')} height={6} />
            </VStack>
            <AppText variant="caption" weight="semiBold" color="brand" isTabular>
                {percent}%
            </AppText>
        </HStack>
    );
}
