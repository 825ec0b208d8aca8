import { View } from 'react-native';
import { createStyles, radii, TONES, useTheme } from '../../theme';
import { AppText } from './AppText';

const COLORED_TONES = TONES.filter(tone => tone !== 'neutral');

/** The first letter of name on a colour derived from it: square for clinics, round for people. */
export function Monogram({ name, size = 44, isRound = false }) {
    const { colors } = useTheme();
    const styles = useStyles();
    const characters = Array.from(name || '?');
    const hash = characters.reduce((sum, character) => sum + character.codePointAt(0), 0);
    const tone = name ? COLORED_TONES[hash % COLORED_TONES.length] : 'neutral';
    const shape = {
        width: size,
        height: size,
        borderRadius: isRound ? radii.pill : radii.input,
        backgroundColor: colors[`${tone}Tint`],
    };
    return (
        <View style={[styles.monogram, shape]} aria-hidden>
            <AppText weight="bold" color={tone} allowFontScaling={false}>
                {characters[0].toUpperCase()}
            </AppText>
        </View>
    );
}

const useStyles = createStyles(() => ({
    monogram: { alignItems: 'center', justifyContent: 'center' },
}));
