import { RenderHTML } from '@native-html/render';
import MarkdownIt from 'markdown-it';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { createStyles, fontFamilies, radii, spacing, textVariants } from '../../theme';
import { MAX_FONT_SCALE } from '../ui';

const FONT_FAMILIES = Object.values(fontFamilies);
const TEXT_PROPS = {
    selectable: true,
    lineBreakStrategyIOS: 'hangul-word',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
};

// html: false keeps raw HTML as text. An image would make the app contact a third-party host.
const markdownParser = new MarkdownIt({ html: false, breaks: true }).disable('image');
markdownParser.validateLink = url => /^https?:\/\//i.test(url);

/** onOpenLink(url) is read once, because the renderer requires stable renderersProps. */
export function MarkdownView({ markdown, onOpenLink }) {
    const { width } = useWindowDimensions();
    const tagStyles = useTagStyles();
    const source = useMemo(() => ({ html: markdownParser.render(markdown) }), [markdown]);
    const [renderersProps] = useState({ a: { onPress: (_, url) => onOpenLink(url) } });
    return (
        <RenderHTML
            source={source}
            contentWidth={width - 2 * spacing.lg}
            systemFonts={FONT_FAMILIES}
            tagsStyles={tagStyles}
            defaultTextProps={TEXT_PROPS}
            renderersProps={renderersProps}
        />
    );
}

const useTagStyles = createStyles(colors => {
    // A weight is a font family, so the renderer's default bold weight is reset.
    const bold = { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' };
    const block = { marginTop: 0, marginBottom: spacing.lg };
    const heading = {
        ...textVariants.title,
        ...bold,
        marginTop: spacing.sm,
        marginBottom: spacing.sm,
    };
    const cell = { justifyContent: 'center', padding: spacing.sm };
    return {
        body: { ...textVariants.body, lineHeight: 24, color: colors.foreground },
        p: block,
        h1: { ...heading, ...textVariants.subheading },
        h2: heading,
        h3: heading,
        h4: heading,
        h5: heading,
        h6: heading,
        strong: bold,
        a: { color: colors.brand, textDecorationColor: colors.brand },
        ul: { ...block, paddingLeft: spacing.lg },
        ol: { ...block, paddingLeft: spacing.xl },
        li: { paddingLeft: spacing.xs, marginBottom: spacing.xs },
        blockquote: {
            ...block,
            marginLeft: 0,
            marginRight: 0,
            paddingTop: spacing.lg,
            paddingHorizontal: spacing.lg,
            borderRadius: radii.input,
            backgroundColor: colors.neutralTint,
        },
        hr: { ...block, backgroundColor: colors.separator },
        table: {
            ...block,
            ...textVariants.secondary,
            overflow: 'hidden',
            borderWidth: 1,
            borderColor: colors.separator,
            borderRadius: radii.input,
        },
        th: {
            ...cell,
            ...bold,
            color: colors.foregroundSecondary,
            backgroundColor: colors.neutralTint,
        },
        td: { ...cell, borderTopWidth: 1, borderTopColor: colors.separator },
    };
});
