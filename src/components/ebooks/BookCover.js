import { Image, StyleSheet, View } from 'react-native';
import { useMediaUri } from '../../hooks/useMediaUri';
import { COVER_EDGE_COLORS, COVER_SHADOW } from '../../theme/ebookColors';
import { AppIcon, AppText } from '../ui';
import {
    COVER_ASPECT_RATIO,
    fitTitleFontSize,
    getCoverPalette,
    getShortTitle,
    ICONS_BY_TOPIC,
    TITLE_BOX,
    TITLE_LINE_HEIGHT_EM,
} from './coverDesign';

// The artwork is laid out at this width and then scaled, so its lines break alike at every size.
const ARTWORK_WIDTH = 160;

function TypographicArtwork({ ebook, ink, scale }) {
    const title = getShortTitle(ebook.title);
    const fontSize = fitTitleFontSize(title) * ARTWORK_WIDTH;
    const lineHeight = fontSize * TITLE_LINE_HEIGHT_EM;
    return (
        <View style={[styles.artwork, { transform: [{ scale }] }]}>
            <AppIcon
                name={ICONS_BY_TOPIC[ebook.topic]}
                size={116}
                style={[styles.motif, { color: ink }]}
            />
            <AppText
                weight="bold"
                allowFontScaling={false}
                numberOfLines={Math.floor((TITLE_BOX.height * ARTWORK_WIDTH) / lineHeight)}
                style={[styles.title, { color: ink, fontSize, lineHeight }]}
            >
                {title}
            </AppText>
            <AppText
                variant="caption"
                weight="semiBold"
                allowFontScaling={false}
                style={[styles.year, { color: ink }]}
            >
                {ebook.year}
            </AppText>
        </View>
    );
}

/** The uploaded cover of ebook, or a typographic one while there is no image to show. */
export function BookCover({ ebook, width }) {
    const { uri } = useMediaUri(ebook.coverKey, 'thumbnail');
    const { paper, ink } = getCoverPalette(ebook.title);
    const shape = {
        width,
        height: width / COVER_ASPECT_RATIO,
        borderRadius: width * 0.03,
        borderTopRightRadius: width * 0.07,
        borderBottomRightRadius: width * 0.07,
    };
    return (
        <View aria-hidden style={[styles.cover, shape, { backgroundColor: paper }]}>
            {uri ? (
                <Image testID="cover-image" source={{ uri }} style={StyleSheet.absoluteFill} />
            ) : (
                <TypographicArtwork ebook={ebook} ink={ink} scale={width / ARTWORK_WIDTH} />
            )}
            <View style={styles.spine} />
            <View style={[styles.outline, shape]} />
        </View>
    );
}

const styles = StyleSheet.create({
    cover: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        boxShadow: COVER_SHADOW,
    },
    artwork: { width: ARTWORK_WIDTH, height: ARTWORK_WIDTH / COVER_ASPECT_RATIO },
    title: {
        width: TITLE_BOX.width * ARTWORK_WIDTH,
        marginTop: 20,
        marginLeft: 22,
        letterSpacing: -0.3,
    },
    year: { position: 'absolute', bottom: 12, left: 22, opacity: 0.8 },
    motif: { position: 'absolute', right: -14, bottom: -18, opacity: 0.34 },
    spine: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        left: 0,
        width: '4.5%',
        borderRightWidth: 1,
        borderRightColor: COVER_EDGE_COLORS.crease,
        backgroundColor: COVER_EDGE_COLORS.spine,
    },
    outline: {
        position: 'absolute',
        borderWidth: StyleSheet.hairlineWidth,
        borderColor: COVER_EDGE_COLORS.outline,
    },
});
