import { Pressable } from 'react-native';
import { createStyles } from '../../theme';

/** A Pressable with a role and pressed feedback: "opacity" for controls, "highlight" for rows. */
export function Touchable({ role = 'button', feedback = 'opacity', style, ...pressableProps }) {
    const styles = useStyles();
    return (
        <Pressable
            role={role}
            style={({ pressed }) => [style, pressed && styles[feedback]]}
            {...pressableProps}
        />
    );
}

const useStyles = createStyles(colors => ({
    opacity: { opacity: 0.65 },
    highlight: { backgroundColor: colors.pressedBackground },
}));
