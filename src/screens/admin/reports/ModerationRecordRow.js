import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/app/IconTile';
import { AppText, ListRow } from '../../../components/ui';
import { formatDateTime, joinDetails } from '../../../utils/formatting';

const ICONS_BY_ACTION = {
    uphold: { icon: 'eye-off-outline', tone: 'critical' },
    dismiss: { icon: 'shield-check-outline', tone: 'brand' },
    hide_comment: { icon: 'comment-remove-outline', tone: 'critical' },
    suspend: { icon: 'account-lock-outline', tone: 'caution' },
    lift_suspension: { icon: 'account-check-outline', tone: 'brand' },
};

/** @param {{record: import('../../../services/generated/types').ModerationRecordResponse}} props */
export function ModerationRecordRow({ record }) {
    const { t } = useTranslation('together');
    return (
        <ListRow
            title={t(`ModerationAction.${record.action}`)}
            leading={<IconTile {...ICONS_BY_ACTION[record.action]} />}
        >
            <AppText variant="secondary" numberOfLines={2}>
                {joinDetails(record.authorNickname ?? t('deletedUser'), record.excerpt)}
            </AppText>
            <AppText variant="caption">
                {joinDetails(
                    t('moderation.decidedBy', {
                        nickname: record.adminNickname ?? t('deletedUser'),
                    }),
                    formatDateTime(record.createdAt, 'full'),
                )}
            </AppText>
        </ListRow>
    );
}
