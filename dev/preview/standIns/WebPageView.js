// A schematic article. Most sites refuse to load in a frame, so url is shown and not requested.
import { useEffect, useEffectEvent } from 'react';
import { AppText, Card, ScrollBody, Skeleton, VStack } from '../../../src/components/ui';
import { controls } from '../../controls';

const PENDING_PROGRESS = 0.1;
const LINE_WIDTHS = ['100%', '96%', '98%', '58%'];

function SchematicParagraph() {
    return (
        <VStack gap="md">
            {LINE_WIDTHS.map(width => (
                <Skeleton key={width} width={width} />
            ))}
        </VStack>
    );
}

export function WebPageView({ url, onProgress, onFailure }) {
    const reportResult = useEffectEvent(() => {
        const { network, webPage } = controls.getValues();
        if (network === 'offline') {
            onFailure({ reason: 'offline' });
        } else if (webPage === 'loaded') {
            onProgress(1);
        } else if (webPage === 'pending') {
            onProgress(PENDING_PROGRESS);
        } else {
            onFailure({ reason: webPage });
        }
    });
    useEffect(() => reportResult(), []);

    return (
        <ScrollBody>
            <Card gap="xs">
                <AppText variant="title">The phone shows this web page here</AppText>
                <AppText variant="secondary">{url}</AppText>
            </Card>
            <Skeleton height={180} />
            <SchematicParagraph />
            <SchematicParagraph />
        </ScrollBody>
    );
}
