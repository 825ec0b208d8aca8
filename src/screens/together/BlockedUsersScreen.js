import { useTranslation } from 'react-i18next';
import { MemberRow } from '../../components/together/MemberRow';
import {
    InlineBanner,
    QueryList,
    ScreenLayout,
    SkeletonRows,
    StatePlaceholder,
} from '../../components/ui';
import { usePaginatedQuery } from '../../hooks/usePaginatedQuery';
import { openTabSection } from '../../navigation/navigationRef';
import { generatedApi, useUnblockUserMutation } from '../../services/generated/endpoints';

export function BlockedUsersScreen() {
    const { t } = useTranslation('together');
    const blocksQuery = usePaginatedQuery(generatedApi.endpoints.listBlockedUsers);
    const [unblockUser] = useUnblockUserMutation();
    const renderBlock = ({ item: block }) => (
        <MemberRow
            member={block}
            actionLabel={t('block.unblock')}
            onAction={() => unblockUser({ blockId: block.id }).unwrap()}
        />
    );
    const emptyState = (
        <StatePlaceholder
            expression="happy"
            title={t('block.empty.title')}
            description={t('block.empty.description')}
            actionLabel={t('board.open')}
            onAction={() => openTabSection('Together')}
        />
    );
    return (
        <ScreenLayout title={t('block.listTitle')} isScrollable={false}>
            <QueryList
                query={blocksQuery}
                renderItem={renderBlock}
                header={
                    <InlineBanner tone="brand" icon="cancel" message={t('block.explanation')} />
                }
                skeleton={<SkeletonRows rowCount={3} hasLeading />}
                empty={emptyState}
            />
        </ScreenLayout>
    );
}
