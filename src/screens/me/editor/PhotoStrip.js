import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { JournalPhoto } from '../../../components/me/JournalPhoto';
import { AppIcon, AppText, HorizontalScroller, Touchable } from '../../../components/ui';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../../../theme';
import { MAX_PHOTO_COUNT } from '../../../utils/entryValidation';

const TILE_SIZE = 72;

export function PhotoStrip({ photoKeys, isPicking, onAdd, onRemove }) {
    const { t } = useTranslation('me');
    const { colors } = useTheme();
    const styles = useStyles();
    const navigation = useNavigation();
    return (
        <HorizontalScroller gap="xs">
            {photoKeys.length < MAX_PHOTO_COUNT && (
                <Touchable
                    aria-label={t('photos.add')}
                    aria-busy={isPicking}
                    onPress={onAdd}
                    style={[styles.tile, styles.addTile]}
                >
                    {isPicking ? (
                        <ActivityIndicator color={colors.brand} />
                    ) : (
                        <AppIcon name="image-plus-outline" size={24} />
                    )}
                    <AppText variant="caption" isTabular>
                        {photoKeys.length} / {MAX_PHOTO_COUNT}
                    </AppText>
                </Touchable>
            )}
            {photoKeys.map((photoKey, index) => (
                <View key={photoKey}>
                    <JournalPhoto
                        photoKey={photoKey}
                        size="thumbnail"
                        label={t('photos.open', { number: index + 1 })}
                        onPress={() => navigation.navigate('PhotoViewer', { photoKeys, index })}
                        style={styles.tile}
                    />
                    <Touchable
                        aria-label={t('photos.remove', { number: index + 1 })}
                        onPress={() => onRemove(photoKey)}
                        style={styles.removeButton}
                    >
                        <View style={styles.removeIcon}>
                            <AppIcon name="close" size={14} color="cardBackground" />
                        </View>
                    </Touchable>
                </View>
            ))}
        </HorizontalScroller>
    );
}

const useStyles = createStyles(colors => ({
    tile: { width: TILE_SIZE, height: TILE_SIZE, marginTop: spacing.md, marginRight: spacing.sm },
    addTile: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.inputBorder,
        borderRadius: radii.input,
    },
    removeButton: {
        position: 'absolute',
        top: 0,
        right: 0,
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'flex-end',
        paddingTop: spacing.xs,
    },
    removeIcon: {
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderColor: colors.cardBackground,
        borderRadius: radii.pill,
        backgroundColor: colors.foreground,
    },
}));
