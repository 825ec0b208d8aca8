import { Card, SectionHeader, VStack } from '../../components/ui';

export function FormSection({ title, children }) {
    return (
        <VStack gap="sm">
            <SectionHeader title={title} />
            <Card gap="lg">{children}</Card>
        </VStack>
    );
}
