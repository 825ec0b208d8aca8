import { View } from 'react-native';
import { createStyles, radii, useTheme } from '../../theme';
import { AppText } from './AppText';
import { HStack } from './Stack';

export function StatusLabel({ label, tone = 'neutral' }) {
    const { colors } = useTheme();
    const styles = useStyles();
    return (
        <HStack gap="xs">
            <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
            <AppText variant="secondary" weight="semiBold" color={tone}>
                {label}
            </AppText>
        </HStack>
    );
}

const useStyles = createStyles(() => ({
    dot: { width: 7, height: 7, borderRadius: radii.pill },
}));
