import { Card } from './Card';
import { SectionHeader } from './SectionHeader';
import { VStack } from './Stack';

/** Groups related form fields in one card. */
export function FormSection({ title, children }) {
    return (
        <VStack gap="sm">
            <SectionHeader title={title} />
            <Card gap="lg">{children}</Card>
        </VStack>
    );
}
