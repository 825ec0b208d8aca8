import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
    AppIcon,
    AppText,
    DateTimeField,
    ErrorText,
    FormField,
    HStack,
    ListSection,
    TextButton,
    Touchable,
    UncontrolledInput,
    VStack,
} from '../../../components/ui';
import { useKstToday } from '../../../hooks/useKstToday';
import { CONSTRAINTS } from '../../../services/generated/schemas';
import { createStyles, spacing } from '../../../theme';

function FieldRow({ icon, label, error, children }) {
    const styles = useStyles();
    return (
        <HStack gap="md" align="flex-start" style={styles.row}>
            <AppIcon name={icon} />
            <AppText variant="secondary" style={styles.label}>
                {label}
            </AppText>
            <VStack isFlexible>
                {children}
                <ErrorText message={error} />
            </VStack>
        </HStack>
    );
}

function PickerRow({ icon, label, error, text, placeholder, onPress, children }) {
    return (
        <View>
            <Touchable
                feedback="highlight"
                aria-label={`${label}, ${text || placeholder}`}
                accessibilityHint={error}
                onPress={() => onPress()}
            >
                <FieldRow icon={icon} label={label} error={error}>
                    <AppText color={text ? 'foreground' : 'foregroundTertiary'}>
                        {text || placeholder}
                    </AppText>
                </FieldRow>
            </Touchable>
            {children}
        </View>
    );
}

function NoteRow({ label, error, value, placeholder, onChange, ref }) {
    return (
        <FieldRow icon="message-text-outline" label={label} error={error}>
            <UncontrolledInput
                ref={ref}
                aria-label={label}
                value={value}
                placeholder={placeholder}
                multiline
                onChangeText={onChange}
            />
        </FieldRow>
    );
}

/** The optional date, time and note of an interview invitation. */
export function InterviewFields({ form }) {
    const { t } = useTranslation('recruiter');
    const today = useKstToday();
    const { control } = form;
    const [date, time] = useWatch({ control, name: ['interviewDate', 'interviewTime'] });
    const isScheduled = Boolean(date || time);
    const pickerProps = {
        control,
        component: DateTimeField,
        frame: PickerRow,
        isRequired: isScheduled,
    };

    function clearSchedule() {
        form.setValue('interviewDate', '');
        form.setValue('interviewTime', '');
        form.clearErrors(['interviewDate', 'interviewTime']);
    }

    return (
        <VStack gap="md">
            <ListSection footnote={!isScheduled && t('status.unscheduledHint')}>
                <FormField
                    name="interviewDate"
                    label={t('status.date')}
                    minimumDate={today}
                    {...pickerProps}
                />
                <FormField
                    name="interviewTime"
                    label={t('status.time')}
                    mode="time"
                    {...pickerProps}
                />
                <FormField
                    control={control}
                    name="interviewNote"
                    component={NoteRow}
                    constraints={CONSTRAINTS.StatusRequest.interviewNote}
                    label={t('status.note')}
                    placeholder={t('status.notePlaceholder')}
                />
            </ListSection>
            {isScheduled && (
                <HStack justify="flex-end">
                    <TextButton
                        variant="secondary"
                        label={t('status.clearSchedule')}
                        onPress={clearSchedule}
                    />
                </HStack>
            )}
        </VStack>
    );
}

const useStyles = createStyles(() => ({
    row: { minHeight: 50, paddingHorizontal: spacing.lg, paddingVertical: 14 },
    label: { minWidth: 44, marginTop: 1 },
}));
