import { useTranslation } from 'react-i18next';
import { MemberRow } from '../../../components/together/MemberRow';
import { useLiftSuspensionMutation } from '../../../services/generated/endpoints';
import { showToast } from '../../../services/toast.service';
import { formatRelativeTime } from '../../../utils/formatting';

/** @param {{user: import('../../../services/generated/types').ModeratedUser}} props */
export function SuspendedUserRow({ user }) {
    const { t } = useTranslation('together');
    const [liftSuspension] = useLiftSuspensionMutation();

    async function reinstateUser() {
        await liftSuspension({ userId: user.id }).unwrap();
        showToast(t('ModerationAction.lift_suspension'));
    }

    return (
        <MemberRow
            member={user}
            detail={formatRelativeTime(user.suspendedAt)}
            actionLabel={t('moderation.lift')}
            onAction={reinstateUser}
        />
    );
}
