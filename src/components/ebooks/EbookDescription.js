import { useTranslation } from 'react-i18next';
import { AppIcon, AppText, Badge, Card, HStack, Monogram, Separator, VStack } from '../ui';
import { formatAccess } from './ebookFormatting';

function TitledCard({ title, children }) {
    return (
        <Card gap="md">
            <AppText variant="title" role="heading">
                {title}
            </AppText>
            {children}
        </Card>
    );
}

function Attribution({ label, name, isPerson }) {
    return (
        <HStack gap="md" accessible>
            <Monogram name={name} size={36} isRound={isPerson} />
            <VStack isFlexible>
                <AppText variant="caption">{label}</AppText>
                <AppText weight="medium">{name}</AppText>
            </VStack>
        </HStack>
    );
}

/** The recommendation, summary and learning points of ebook, as cards. */
export function EbookDescription({ ebook }) {
    const { t } = useTranslation('ebooks');
    return (
        <>
            {ebook.recommender !== '' && (
                <TitledCard title={t('detail.recommendation')}>
                    <AppText color="foregroundSecondary">{ebook.recommendation}</AppText>
                    <Attribution
                        label={t('detail.recommendedBy')}
                        name={ebook.recommender}
                        isPerson
                    />
                </TitledCard>
            )}
            <TitledCard title={t('detail.summary')}>
                <AppText color="foregroundSecondary">{ebook.summary}</AppText>
                <HStack gap="xs" isWrapping>
                    <Badge label={t(`StudyTopic.${ebook.topic}`)} />
                    <Badge label={t(`EbookLevel.${ebook.level}`)} />
                    <Badge label={formatAccess(ebook)} />
                </HStack>
                <Separator isInset={false} />
                <Attribution label={t('detail.publishedBy')} name={ebook.publisher} />
                {ebook.language !== 'ko' && (
                    <AppText variant="caption">{t('detail.foreignGuidance')}</AppText>
                )}
            </TitledCard>
            {ebook.learningPoints.length > 0 && (
                <TitledCard title={t('detail.learningPoints')}>
                    {ebook.learningPoints.map((point, index) => (
                        <HStack key={index} gap="sm" align="flex-start">
                            <AppIcon name="check-circle-outline" color="brand" />
                            <VStack isFlexible>
                                <AppText>{point}</AppText>
                            </VStack>
                        </HStack>
                    ))}
                </TitledCard>
            )}
        </>
    );
}
