import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { AppIcon, AppText, Badge, Touchable, VStack } from '../../../../components/ui';
import { selectReview } from '../../../../store/resumeDraft';
import { createStyles, spacing } from '../../../../theme';
import { isWithinPath } from '../../../../utils/resumeDraft';
import { getDraftErrorMessage, getFieldLabel } from '../../../../utils/resumeValidation';
import { ScrollTarget } from '../ScrollTarget';
import { useResumeDraft } from '../useResumeDraft';
import { ReviewItem } from './ReviewItem';

export function FieldErrorText({ path, error }) {
    return (
        <AppText variant="secondary" color="critical">
            {getFieldLabel(path)}: {getDraftErrorMessage(path, error)}
        </AppText>
    );
}

/**
 * One item of the draft, which opens formRoute ([name, params]) and shows its review controls while
 * it is marked. children appear under text. An empty text is flagged if isNeeded is true.
 */
export function EditorItem({ path, label, text, name = label, isNeeded, formRoute, children }) {
    const { t } = useTranslation('resume');
    const navigation = useNavigation();
    const styles = useStyles();
    const { draft, errors } = useResumeDraft();
    const isReviewed = path in useSelector(selectReview).itemsByPath && text !== '';
    const isMarked = draft.autoFilled.includes(path);
    const openForm = formRoute && (() => navigation.navigate(...formRoute));
    const errorTexts = Object.entries(errors)
        // ReviewItem asks for missing fields in its own words.
        .filter(
            ([errorPath, { code }]) =>
                isWithinPath(errorPath, path) && !(isMarked && code === 'missing'),
        )
        .map(([errorPath, error]) => (
            <FieldErrorText key={errorPath} path={errorPath} error={error} />
        ));

    return (
        <ScrollTarget path={path}>
            {isMarked ? (
                <ReviewItem path={path} label={label} text={text} name={name} onEdit={openForm}>
                    {children}
                    {errorTexts}
                </ReviewItem>
            ) : (
                <Touchable feedback="highlight" onPress={openForm} style={styles.row}>
                    <VStack isFlexible style={styles.body}>
                        {label ? <AppText variant="caption">{label}</AppText> : null}
                        {text ? <AppText weight="medium">{text}</AppText> : null}
                        {text === '' && (
                            <AppText color="foregroundTertiary">{t('editor.notEntered')}</AppText>
                        )}
                        {children}
                        {errorTexts}
                    </VStack>
                    {isNeeded && text === '' && <Badge tone="caution" label={t('badges.needed')} />}
                    {isReviewed ? (
                        <AppIcon name="check-circle" size={22} color="brand" />
                    ) : (
                        <AppIcon name="chevron-right" color="foregroundTertiary" />
                    )}
                </Touchable>
            )}
        </ScrollTarget>
    );
}

const useStyles = createStyles(() => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
    body: { gap: 2 },
}));
