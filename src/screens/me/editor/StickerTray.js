import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { STICKER_PACKS } from '../../../assets/stickers/catalogue';
import { StickerImage } from '../../../assets/stickers/StickerImage';
import { ChipGroup, HStack, Touchable, VStack } from '../../../components/ui';
import { createStyles, spacing } from '../../../theme';

const PACK_NAMES = Object.keys(STICKER_PACKS);

export function StickerTray({ onSelect }) {
    const { t } = useTranslation('me');
    const styles = useStyles();
    const [packName, setPackName] = useState(PACK_NAMES[0]);
    const options = PACK_NAMES.map(value => ({ value, label: t(`stickerPacks.${value}`) }));
    return (
        <VStack gap="sm" style={styles.tray}>
            <ChipGroup options={options} value={packName} isScrollable onChange={setPackName} />
            <HStack isWrapping>
                {STICKER_PACKS[packName].map(id => (
                    <Touchable
                        key={id}
                        aria-label={t(`stickers.${id}`)}
                        onPress={() => onSelect(id)}
                        style={styles.sticker}
                    >
                        <StickerImage id={id} size={68} />
                    </Touchable>
                ))}
            </HStack>
        </VStack>
    );
}

const useStyles = createStyles(colors => ({
    tray: {
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.md,
        paddingBottom: spacing.sm,
        borderTopWidth: 1,
        borderTopColor: colors.separator,
        backgroundColor: colors.screenBackground,
    },
    sticker: { width: '25%', alignItems: 'center', paddingVertical: spacing.xs },
}));
