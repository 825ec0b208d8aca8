import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatPolicyDate } from '../../utils/policyFormatting';
import { formatHostname } from '../../utils/urls';
import { AppText, HStack, InlineBanner, ListRow, ListSection, VStack } from '../ui';
import { MarkdownView } from './MarkdownView';
import { PolicyStatusBadge } from './PolicyStatusBadge';

function SourceRow({ name, url, onOpenLink }) {
    if (!url) {
        return <ListRow title={name} />;
    }
    return (
        <ListRow
            role="link"
            title={name}
            description={formatHostname(url)}
            icon="web"
            onPress={() => onOpenLink(url)}
        />
    );
}

/**
 * A note as readers see it, on its own screen and in the editor's preview.
 * @param {{note: import('../../services/generated/types').PolicyNoteDetail}} props
 */
export function PolicyArticle({ note, onOpenLink }) {
    const { t } = useTranslation('policies');
    const [openLink] = useAsyncAction(onOpenLink);
    return (
        <VStack gap="lg">
            <VStack gap="sm">
                <HStack gap="sm" isWrapping>
                    <PolicyStatusBadge note={note} />
                    <AppText variant="secondary">{formatPolicyDate(note)}</AppText>
                </HStack>
                <AppText variant="heading" role="heading">
                    {note.title}
                </AppText>
            </VStack>
            {note.isAnnouncedOnly && (
                <InlineBanner icon="bullhorn-outline" message={t('announcedNotice')} />
            )}
            <VStack>
                {note.body ? <MarkdownView markdown={note.body} onOpenLink={openLink} /> : null}
                {note.sourceName ? (
                    <ListSection title={t('source')} footnote={t('disclaimer')}>
                        <SourceRow
                            name={note.sourceName}
                            url={note.sourceUrl}
                            onOpenLink={openLink}
                        />
                    </ListSection>
                ) : null}
            </VStack>
        </VStack>
    );
}
