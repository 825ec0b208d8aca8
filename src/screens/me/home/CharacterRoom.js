import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ROOM_COLORS, RoomPlant, RoomShelf, RoomWindow } from '../../../assets/character/room';
import { SpeechBubble } from '../../../components/me/SpeechBubble';
import { useOutfit } from '../../../components/me/useOutfit';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { selectSpeech, setRoomVisibility } from '../../../store/speechSlice';
import { createStyles, spacing, useTheme } from '../../../theme';
import { AnimatedCharacter } from './AnimatedCharacter';
import { getCharacterPose, getDayPeriod } from './characterState';
import { ReactionParticles } from './ReactionParticles';

const MAX_CHARACTER_SIZE = 220;
// Keeps the character clear of the furniture on a narrow phone.
const CHARACTER_WIDTH_RATIO = 0.57;

/** character is undefined until it has loaded. */
export function CharacterRoom({ character, now, onPet }) {
    const { t } = useTranslation('me');
    const styles = useStyles();
    const roomColors = ROOM_COLORS[useTheme().isDark ? 'dark' : 'light'];
    const { width } = useWindowDimensions();
    const dispatch = useDispatch();
    const isFocused = useIsFocused();
    const outfit = useOutfit();
    const [petCharacter] = useAsyncAction(onPet);
    const { message } = useSelector(selectSpeech);
    const reaction = isFocused ? message : null;
    const { expression, speechKey } = getCharacterPose({
        character,
        reactionKey: reaction?.key,
        now,
    });

    useEffect(() => {
        dispatch(setRoomVisibility(isFocused));
        return () => dispatch(setRoomVisibility(false));
    }, [dispatch, isFocused]);

    return (
        <View style={[styles.room, { backgroundColor: roomColors.wall }]}>
            <View style={[styles.floor, { backgroundColor: roomColors.floor }]} />
            <View style={styles.window}>
                <RoomWindow
                    isNight={['evening', 'night'].includes(getDayPeriod(now))}
                    colors={roomColors}
                />
            </View>
            <View style={styles.shelf}>
                <RoomShelf colors={roomColors} />
            </View>
            <View style={styles.plant}>
                <RoomPlant />
            </View>
            <View style={styles.bubble}>
                <SpeechBubble text={t(`speech.${speechKey}`)} tailSide="bottom" />
            </View>
            <Pressable
                role="button"
                aria-label={t('care.petCharacter')}
                onPress={() => petCharacter()}
                style={({ pressed }) => [styles.character, pressed && styles.pressed]}
            >
                <AnimatedCharacter
                    size={Math.min(MAX_CHARACTER_SIZE, width * CHARACTER_WIDTH_RATIO)}
                    expression={expression}
                    outfit={outfit}
                    reaction={reaction}
                    isActive={isFocused}
                />
                {reaction && <ReactionParticles reaction={reaction} />}
            </Pressable>
        </View>
    );
}

const useStyles = createStyles(() => ({
    room: {
        height: 304,
        alignItems: 'center',
        justifyContent: 'flex-end',
        paddingBottom: spacing.lg,
    },
    floor: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 72 },
    window: { position: 'absolute', left: '4%', top: 88 },
    shelf: { position: 'absolute', right: '4%', top: 82 },
    plant: { position: 'absolute', right: '4%', bottom: 44 },
    // The character's canvas is empty above its cap.
    bubble: { maxWidth: '88%', marginBottom: -spacing.xs },
    character: { alignItems: 'center', justifyContent: 'center' },
    pressed: { transform: [{ translateY: 4 }, { scaleY: 0.96 }] },
}));
