import { joinDetails } from '../../utils/formatting';
import { ActionButton, ListRow } from '../ui';
import { AuthorAvatar } from './AuthorAvatar';
import { formatOccupation } from './authorFormatting';

/** A blocked or suspended member, with the action that ends that state. */
export function MemberRow({ member, detail, actionLabel, onAction }) {
    return (
        <ListRow
            title={member.nickname}
            description={joinDetails(formatOccupation(member), detail)}
            leading={<AuthorAvatar author={member} />}
            trailing={
                <ActionButton
                    label={actionLabel}
                    accessibilityLabel={`${actionLabel}, ${member.nickname}`}
                    variant="outlined"
                    size="small"
                    onPress={onAction}
                />
            }
        />
    );
}
