import { createStyles, spacing, useTheme } from '../../theme';
import { AppText, ScreenLayout, VStack } from '../ui';
import { AverageRating } from './AverageRating';
import { BookCover } from './BookCover';
import { getCoverPalette } from './coverDesign';
import { formatImprint } from './ebookFormatting';

export const HEADLINE_COVER_WIDTH = 124;

/** A ScreenLayout that opens with the cover and title of ebook, on a tint of the cover's colour. */
export function EbookScreenLayout({ ebook, children, ...layoutProps }) {
    const { isDark } = useTheme();
    const styles = useStyles();
    const { lightBackdrop, darkBackdrop } = getCoverPalette(ebook.title);
    const backdrop = { backgroundColor: isDark ? darkBackdrop : lightBackdrop };
    return (
        <ScreenLayout headerStyle={backdrop} {...layoutProps}>
            <VStack gap="sm" align="center" style={[styles.headline, backdrop]}>
                <BookCover ebook={ebook} width={HEADLINE_COVER_WIDTH} />
                <AppText variant="subheading" role="heading" align="center" style={styles.title}>
                    {ebook.title}
                </AppText>
                <AppText variant="secondary" align="center">
                    {formatImprint(ebook)}
                </AppText>
                <AverageRating ebook={ebook} variant="secondary" />
            </VStack>
            {children}
        </ScreenLayout>
    );
}

const useStyles = createStyles(() => ({
    headline: {
        marginTop: -spacing.lg,
        marginHorizontal: -spacing.lg,
        paddingTop: spacing.xs,
        paddingHorizontal: spacing.xl,
        paddingBottom: 20,
    },
    title: { marginTop: spacing.sm },
}));
