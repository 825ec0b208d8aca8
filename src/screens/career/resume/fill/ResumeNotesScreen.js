import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
    ActionButton,
    AppText,
    CharacterView,
    FormField,
    HStack,
    ScreenLayout,
    VStack,
} from '../../../../components/ui';
import { useFormChange } from '../../../../hooks/useFormChange';
import { useFormSubmit } from '../../../../hooks/useFormSubmit';
import { useStoredValue } from '../../../../hooks/useStoredValue';
import { CONSTRAINTS } from '../../../../services/generated/schemas';
import { NOTES_KEY, startFill } from '../../../../store/resumeFill';
import { createStyles, radii, spacing } from '../../../../theme';

export function ResumeNotesScreen({ navigation }) {
    const { t } = useTranslation('resume');
    const dispatch = useDispatch();
    const styles = useStyles();
    const [storedNotes = '', setStoredNotes] = useStoredValue(NOTES_KEY);
    const form = useForm({ defaultValues: { text: storedNotes } });
    useFormChange(form, ({ text }) => setStoredNotes(text || undefined));

    const submitNotes = useFormSubmit(form, async ({ text }) => {
        await dispatch(startFill({ text }));
        if (navigation.isFocused()) {
            navigation.replace('ResumeFill');
        }
    });

    return (
        <ScreenLayout
            title={t('fill.title')}
            hasCardBackground
            footer={
                <ActionButton label={t('notes.submit')} icon="creation" onPress={submitNotes} />
            }
        >
            <HStack gap="sm">
                <VStack gap="xs" isFlexible>
                    <AppText variant="subheading" role="heading">
                        {t('notes.heading')}
                    </AppText>
                    <AppText variant="secondary">{t('notes.description')}</AppText>
                </VStack>
                <CharacterView size={76} tool="chart" />
            </HStack>
            <FormField
                control={form.control}
                name="text"
                label={t('notes.label')}
                placeholder={t('notes.placeholder')}
                hint={t('fill.footnote')}
                constraints={CONSTRAINTS.ParseJobRequest.text}
                multiline
                style={styles.input}
            />
            <VStack gap="xs" style={styles.example}>
                <AppText variant="secondary" weight="semiBold" color="brand">
                    {t('notes.exampleTitle')}
                </AppText>
                <AppText selectable>{t('notes.example')}</AppText>
            </VStack>
        </ScreenLayout>
    );
}

const useStyles = createStyles(colors => ({
    input: { minHeight: 180, maxHeight: 260 },
    example: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.brandTint },
}));
