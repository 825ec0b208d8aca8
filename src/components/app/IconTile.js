import { radii, useTheme } from '../../theme';
import { AppIcon, VStack } from '../ui';

/** An icon on the tint of tone. It is a circle unless radius is given. */
export function IconTile({ icon, tone = 'neutral', size = 40, radius = radii.pill }) {
    const { colors } = useTheme();
    const shape = {
        width: size,
        height: size,
        borderRadius: radius,
        backgroundColor: colors[`${tone}Tint`],
    };
    return (
        <VStack align="center" justify="center" style={shape}>
            <AppIcon name={icon} color={tone} />
        </VStack>
    );
}
