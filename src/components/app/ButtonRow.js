import { Children } from 'react';
import { HStack, VStack } from '../ui';

/** Places its children side by side with equal widths. */
export function ButtonRow({ children }) {
    return (
        <HStack gap="sm">
            {Children.toArray(children).map(button => (
                <VStack key={button.key} isFlexible>
                    {button}
                </VStack>
            ))}
        </HStack>
    );
}
