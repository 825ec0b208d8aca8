// After a change to any drawing, rebuild the editor's font as docs/journal.md describes.
import Svg, { G } from 'react-native-svg';
import { illustrationColors as palette } from '../../theme';
import { CHARACTER_STICKERS } from './characterStickers';
import { OBJECT_STICKERS, UNKNOWN_STICKER } from './objectStickers';

export function StickerImage({ id, size }) {
    return (
        <Svg width={size} height={size} viewBox="0 0 100 100">
            <G strokeLinecap="round" strokeLinejoin="round">
                {Object.hasOwn(CHARACTER_STICKERS, id) ? (
                    CHARACTER_STICKERS[id]
                ) : (
                    <G fill="none" stroke={palette.outline} strokeWidth={3.25}>
                        {Object.hasOwn(OBJECT_STICKERS, id) ? OBJECT_STICKERS[id] : UNKNOWN_STICKER}
                    </G>
                )}
            </G>
        </Svg>
    );
}
