import { useTranslation } from 'react-i18next';
import { MoodEmoji, MOODS, useMoodLabel } from '../../../components/me/MoodEmoji';
import { PopInView } from '../../../components/me/PopInView';
import { HStack, Touchable } from '../../../components/ui';
import { createStyles, radii } from '../../../theme';

export function MoodPicker({ value, onChange }) {
    const { t } = useTranslation('me');
    const styles = useStyles();
    const getMoodLabel = useMoodLabel();
    return (
        <HStack gap="xs" justify="space-between" role="radiogroup" aria-label={t('editor.mood')}>
            {MOODS.map(mood => (
                <Touchable
                    key={mood}
                    role="radio"
                    aria-label={getMoodLabel(mood)}
                    aria-checked={mood === value}
                    onPress={() => onChange(mood)}
                    style={[styles.option, mood === value && styles.selected]}
                >
                    {mood === value ? (
                        <PopInView>
                            <MoodEmoji mood={mood} size={30} />
                        </PopInView>
                    ) : (
                        <MoodEmoji mood={mood} size={25} />
                    )}
                </Touchable>
            ))}
        </HStack>
    );
}

const useStyles = createStyles(colors => ({
    option: {
        flex: 1,
        maxWidth: 54,
        aspectRatio: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderColor: colors.neutralTint,
        borderRadius: radii.pill,
        backgroundColor: colors.neutralTint,
    },
    selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
}));
