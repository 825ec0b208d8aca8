import { RefreshControl } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTheme } from '../../theme';

/** Returns the pull-to-refresh element of a scroll view, or undefined without onRefresh. */
export function useRefreshControl(onRefresh) {
    const { colors } = useTheme();
    const [startRefresh, isRefreshing] = useAsyncAction(onRefresh);
    if (!onRefresh) {
        return undefined;
    }
    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={startRefresh}
            tintColor={colors.brand}
            colors={[colors.brand]}
            progressBackgroundColor={colors.cardBackground}
        />
    );
}
