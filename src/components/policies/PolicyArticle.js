import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatPolicyDate } from '../../utils/policyFormatting';
import { AppIcon, AppText, HStack, InlineBanner, ListRow, ListSection, VStack } from '../ui';
import { MarkdownView } from './MarkdownView';
import { PolicyStatusBadge } from './PolicyStatusBadge';

function SourceRow({ name, url }) {
    const { links } = useAdapters();
    const [openSource] = useAsyncAction(() => links.openUrl(url));
    if (!url) {
        return <ListRow title={name} />;
    }
    return (
        <ListRow
            role="link"
            title={name}
            trailing={<AppIcon name="open-in-new" color="brand" />}
            hasChevron={false}
            onPress={openSource}
        />
    );
}

/**
 * A note as readers see it, on its own screen and in the editor's preview.
 * @param {{note: import('../../services/generated/types').PolicyNoteDetail}} props
 */
export function PolicyArticle({ note }) {
    const { t } = useTranslation('policies');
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
                {note.body ? <MarkdownView markdown={note.body} /> : null}
                {note.sourceName ? (
                    <ListSection title={t('source')} footnote={t('disclaimer')}>
                        <SourceRow name={note.sourceName} url={note.sourceUrl} />
                    </ListSection>
                ) : null}
            </VStack>
        </VStack>
    );
}
