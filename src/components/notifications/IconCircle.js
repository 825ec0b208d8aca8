import { radii, useTheme } from '../../theme';
import { AppIcon, VStack } from '../ui';

export function IconCircle({ icon, tone = 'neutral', size = 40 }) {
    const { colors } = useTheme();
    const shape = {
        width: size,
        height: size,
        borderRadius: radii.pill,
        backgroundColor: colors[`${tone}Tint`],
    };
    return (
        <VStack align="center" justify="center" style={shape}>
            <AppIcon name={icon} color={tone} />
        </VStack>
    );
}
