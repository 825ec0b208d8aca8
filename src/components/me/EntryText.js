import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StickerImage } from '../../assets/stickers/StickerImage';
import { entryTextStyles } from '../../theme/journalTokens';
import { splitEntryText } from '../../utils/stickerText';
import { AppText } from '../ui';

const STICKER_TO_FONT_RATIO = 1.45;

function InlineSticker({ id, fontSize }) {
    const { t } = useTranslation('me');
    const size = Math.round(fontSize * STICKER_TO_FONT_RATIO);
    // An inline view sits on the baseline. The drawing overflows below it, like a descender.
    return (
        <View
            role="img"
            aria-label={t([`stickers.${id}`, 'stickers.unknown'])}
            style={{ width: size, height: Math.round(fontSize * 1.1) }}
        >
            <View style={styles.drawing}>
                <StickerImage id={id} size={size} />
            </View>
        </View>
    );
}

/** An entry's text with its stickers inline. size is a key of entryTextStyles. */
export function EntryText({ content, size, ...textProps }) {
    const textStyle = entryTextStyles[size];
    return (
        <AppText style={textStyle} {...textProps}>
            {splitEntryText(content).map(
                ({ text, stickerId }, index) =>
                    text ?? (
                        <InlineSticker key={index} id={stickerId} fontSize={textStyle.fontSize} />
                    ),
            )}
        </AppText>
    );
}

const styles = StyleSheet.create({
    drawing: { position: 'absolute' },
});
