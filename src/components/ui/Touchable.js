import { Platform, Pressable } from 'react-native';
import { createStyles } from '../../theme';

// iOS has no trait for a tab, so VoiceOver would announce one as plain text.
const ROLE_SUBSTITUTES = Platform.select({ ios: { tab: 'button' }, default: {} });

/** A Pressable with a role and pressed feedback: "opacity" for controls, "highlight" for rows. */
export function Touchable({ role = 'button', feedback = 'opacity', style, ...pressableProps }) {
    const styles = useStyles();
    return (
        <Pressable
            role={ROLE_SUBSTITUTES[role] ?? role}
            style={({ pressed }) => [style, pressed && styles[feedback]]}
            {...pressableProps}
        />
    );
}

const useStyles = createStyles(colors => ({
    opacity: { opacity: 0.65 },
    highlight: { backgroundColor: colors.pressedBackground },
}));
