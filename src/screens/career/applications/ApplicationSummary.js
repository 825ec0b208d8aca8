import { ApplicationStatusLabel } from '../../../components/career/ApplicationStatusLabel';
import { AppText, HStack, Monogram, VStack } from '../../../components/ui';
import { StageTrack } from './StageTrack';

export function ApplicationSummary({ application: { posting, status } }) {
    return (
        <VStack gap="md">
            <HStack gap="md" align="flex-start">
                <Monogram name={posting.clinicName} />
                <VStack isFlexible>
                    <HStack gap="sm">
                        <VStack isFlexible>
                            <AppText variant="secondary" numberOfLines={1}>
                                {posting.clinicName}
                            </AppText>
                        </VStack>
                        <ApplicationStatusLabel status={status} />
                    </HStack>
                    <AppText variant="title">{posting.title}</AppText>
                </VStack>
            </HStack>
            <StageTrack status={status} />
        </VStack>
    );
}
