import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
    ActionButton,
    AppIcon,
    AppText,
    HStack,
    TextButton,
    VStack,
} from '../../../../components/ui';
import { selectReview } from '../../../../store/resumeDraft';
import { createStyles, spacing } from '../../../../theme';
import { confirmItem, listMissingFields, revertItem } from '../../../../utils/resumeDraft';
import { getFieldLabel } from '../../../../utils/resumeValidation';
import { useResumeDraft } from '../useResumeDraft';

/** An item that AI fill has marked: its value, source excerpt, Confirm, Edit and Remove. */
export function ReviewItem({ path, label, text, name, onEdit, children }) {
    const { t } = useTranslation('resume');
    const styles = useStyles();
    const { draft, changeDraft } = useResumeDraft();
    const { source, excerpt, previousValue } = useSelector(selectReview).itemsByPath[path] ?? {};
    const missingFields = listMissingFields(draft, path);
    const mainAction =
        missingFields.length > 0
            ? { key: 'complete', icon: 'pencil-outline', onPress: onEdit }
            : {
                  key: 'confirm',
                  icon: 'check',
                  onPress: () => changeDraft(current => confirmItem(current, path)),
              };
    return (
        <VStack gap="xs" style={styles.item}>
            <HStack gap="sm">
                <VStack isFlexible style={styles.titles}>
                    <HStack gap="xs">
                        <AppIcon name="creation" size={13} color="caution" />
                        <AppText
                            variant="caption"
                            weight="semiBold"
                            color="caution"
                            style={styles.label}
                        >
                            {label}
                        </AppText>
                    </HStack>
                    {text ? <AppText weight="medium">{text}</AppText> : null}
                </VStack>
                <ActionButton
                    label={t(`review.${mainAction.key}`)}
                    accessibilityLabel={t(`review.${mainAction.key}Item`, { item: name })}
                    icon={mainAction.icon}
                    size="small"
                    variant="outlined"
                    onPress={mainAction.onPress}
                />
            </HStack>
            {children}
            {missingFields.length > 0 && (
                <AppText variant="secondary" weight="medium" color="caution">
                    {t('review.needsFields', {
                        fields: missingFields.map(getFieldLabel).join(', '),
                    })}
                </AppText>
            )}
            {excerpt ? (
                <AppText variant="caption" color="foregroundSecondary">
                    {t(`review.excerpt.${source}`, { excerpt })}
                </AppText>
            ) : null}
            <HStack gap="xxl" style={styles.actions}>
                {onEdit && (
                    <TextButton
                        variant="secondary"
                        label={t('actions.edit')}
                        accessibilityLabel={t('review.editItem', { item: name })}
                        onPress={onEdit}
                    />
                )}
                {previousValue !== undefined && (
                    <TextButton
                        variant="secondary"
                        color="foregroundSecondary"
                        label={t('review.remove')}
                        accessibilityLabel={t('review.removeItem', { item: name })}
                        onPress={() =>
                            changeDraft(current => revertItem(current, path, previousValue))
                        }
                    />
                )}
            </HStack>
        </VStack>
    );
}

const useStyles = createStyles(colors => ({
    item: {
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.md,
        backgroundColor: colors.cautionTint,
    },
    titles: { gap: 2 },
    label: { flexShrink: 1 },
    // hitSlop ends at the parent's bounds, so this padding is part of the touch targets.
    actions: { marginTop: -spacing.sm, paddingVertical: 13 },
}));
