import { Image, StyleSheet } from 'react-native';
import { createStyles, radii } from '../../theme';
import { AppIcon, Touchable } from '../ui';
import { usePhotoUri } from './usePhotoUri';

/** A pressable photo that is cropped to style's size. */
export function JournalPhoto({ photoKey, size, label, onPress, style }) {
    const styles = useStyles();
    const { uri, error } = usePhotoUri(photoKey, size);
    return (
        <Touchable aria-label={label} onPress={onPress} style={[styles.frame, style]}>
            {uri ? (
                <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
            ) : null}
            {error ? (
                <AppIcon name="image-off-outline" size={24} color="foregroundTertiary" />
            ) : null}
        </Touchable>
    );
}

const useStyles = createStyles(colors => ({
    frame: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radii.input,
        backgroundColor: colors.mutedBackground,
    },
}));
