import { createStyles, spacing } from '../../theme';
import { AppText, HStack, Touchable, VStack } from '../ui';
import { BookCover } from './BookCover';

/** A row with a cover, a title and children under it. A row with trailing controls has no onPress. */
export function EbookRowLayout({
    ebook,
    coverWidth = 64,
    trailing,
    onPress,
    children,
    ...touchableProps
}) {
    const styles = useStyles();
    const content = (
        <HStack gap="md" style={styles.row}>
            <BookCover ebook={ebook} width={coverWidth} />
            <VStack gap="xs" isFlexible>
                <AppText weight="semiBold" numberOfLines={2}>
                    {ebook.title}
                </AppText>
                {children}
            </VStack>
            {trailing}
        </HStack>
    );
    if (!onPress) {
        return content;
    }
    return (
        <Touchable feedback="highlight" onPress={() => onPress()} {...touchableProps}>
            {content}
        </Touchable>
    );
}

const useStyles = createStyles(() => ({
    row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
