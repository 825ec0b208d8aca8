import { createStyles, radii, spacing } from '../../theme';

/** The outline that text fields and picker fields share. */
export const useInputBoxStyles = createStyles(colors => ({
    box: {
        minHeight: 48,
        paddingHorizontal: 14,
        paddingVertical: spacing.md,
        borderWidth: 1,
        borderColor: colors.inputBorder,
        borderRadius: radii.input,
        backgroundColor: colors.cardBackground,
    },
    multiline: { minHeight: 116, paddingTop: spacing.md, lineHeight: 21, textAlignVertical: 'top' },
    focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
    invalid: { borderColor: colors.critical, boxShadow: `0 0 0 1px ${colors.critical}` },
}));
