import { AppText, CharacterView, HStack, VStack } from '../ui';

/** A screen's heading beside the character. Other props go to CharacterView. */
export function CharacterHeading({ title, description, ...characterProps }) {
    return (
        <HStack gap="sm">
            <VStack gap="xs" isFlexible>
                <AppText variant="heading" role="heading">
                    {title}
                </AppText>
                <AppText color="foregroundSecondary">{description}</AppText>
            </VStack>
            <CharacterView size={96} {...characterProps} />
        </HStack>
    );
}
