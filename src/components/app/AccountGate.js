// Renders children once the user, regions and skills are available from the cache or the server.
import { ActivityIndicator, View } from 'react-native';
import { useHideSplashScreen } from '../../hooks/useHideSplashScreen';
import {
    useGetCurrentUserQuery,
    useGetRegionsQuery,
    useGetSkillsQuery,
} from '../../services/generated/endpoints';
import { createStyles, spacing, useTheme } from '../../theme';
import { CharacterView, ErrorPlaceholder } from '../ui';

// Regions and skills change only with a server release, so they load once per launch.
const REFERENCE_QUERY_OPTIONS = { refetchOnFocus: false, refetchOnReconnect: false };

function AccountLoading({ queries }) {
    const { colors } = useTheme();
    const styles = useStyles();
    useHideSplashScreen();

    const failedQuery = queries.find(query => query.isError);
    if (failedQuery) {
        const refetchQueries = () => Promise.all(queries.map(query => query.refetch()));
        return <ErrorPlaceholder error={failedQuery.error} onRetry={refetchQueries} />;
    }
    return (
        <View style={styles.loading}>
            <CharacterView size={140} />
            <ActivityIndicator color={colors.brand} />
        </View>
    );
}

export function AccountGate({ children }) {
    const incompleteQueries = [
        useGetCurrentUserQuery(),
        useGetRegionsQuery(undefined, REFERENCE_QUERY_OPTIONS),
        useGetSkillsQuery(undefined, REFERENCE_QUERY_OPTIONS),
    ].filter(query => !query.currentData);

    return incompleteQueries.length > 0 ? <AccountLoading queries={incompleteQueries} /> : children;
}

const useStyles = createStyles(() => ({
    loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
}));
