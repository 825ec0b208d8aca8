import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '../../theme';

/** A decorative Material Design icon. color is a key of the theme's colors. */
export function AppIcon({ name, size = 20, color = 'foregroundSecondary', style }) {
    const { colors } = useTheme();
    return (
        <MaterialDesignIcons
            name={name}
            size={size}
            color={colors[color]}
            style={style}
            aria-hidden
        />
    );
}
