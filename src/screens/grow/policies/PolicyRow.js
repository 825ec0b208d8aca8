import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PolicyStatusBadge } from '../../../components/policies/PolicyStatusBadge';
import { AppText, ListRow } from '../../../components/ui';
import { joinDetails } from '../../../utils/formatting';
import { formatPolicyDate } from '../../../utils/policyFormatting';

/** @param {{note: import('../../../services/generated/types').PolicyNoteSummary}} props */
export function PolicyRow({ note }) {
    const { t } = useTranslation('policies');
    const navigation = useNavigation();
    return (
        <ListRow
            title={note.title}
            trailing={<PolicyStatusBadge note={note} />}
            hasChevron={false}
            onPress={() => navigation.navigate('PolicyDetail', { noteId: note.id })}
        >
            <AppText variant="caption">
                {joinDetails(
                    formatPolicyDate(note),
                    t('readingTime', { minuteCount: note.readingMinutes }),
                )}
            </AppText>
        </ListRow>
    );
}
