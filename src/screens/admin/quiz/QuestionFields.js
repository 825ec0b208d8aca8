import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../../components/app/SwitchField';
import {
    AppText,
    Card,
    ChipField,
    ChoiceRow,
    FieldFrame,
    FormField,
    FormSection,
    InlineBanner,
    ListSection,
} from '../../../components/ui';
import { useEnumOptions } from '../../../hooks/useEnumOptions';
import { CONSTRAINTS } from '../../../services/generated/schemas';

const FIELD_CONSTRAINTS = CONSTRAINTS.QuestionRequest;
export const OPTION_NUMBERS = Array.from(
    { length: FIELD_CONSTRAINTS.options.maxItems },
    (_, index) => index + 1,
);

export function WordingFields({ control }) {
    const { t } = useTranslation('quiz');
    return (
        <FormSection title={t('editor.wording')}>
            <FormField
                control={control}
                name="text"
                placeholder={t('editor.textExample')}
                label={t('editor.text')}
                constraints={FIELD_CONSTRAINTS.text}
                multiline
            />
            {OPTION_NUMBERS.map((number, index) => (
                <FormField
                    key={number}
                    control={control}
                    name={`options.${index}`}
                    label={t('editor.option', { number })}
                    isRequired
                />
            ))}
        </FormSection>
    );
}

/** @param {{question: import('../../../services/generated/types').AdminQuestion}} props */
export function FrozenWording({ question }) {
    const { t } = useTranslation('quiz');
    return (
        <>
            <InlineBanner
                icon="lock-outline"
                message={t('editor.frozen', { count: question.answerCount })}
            />
            <Card>
                <AppText variant="title">{question.text}</AppText>
            </Card>
        </>
    );
}

function CorrectAnswerField({ label, error, options, value, onChange, ref }) {
    const { t } = useTranslation('quiz');
    return (
        <FieldFrame ref={ref} label={label} error={error}>
            <ListSection>
                {OPTION_NUMBERS.map((number, index) => (
                    <ChoiceRow
                        key={number}
                        title={options[index].trim() || t('editor.option', { number })}
                        isChecked={index === value}
                        onPress={() => onChange(index)}
                    />
                ))}
            </ListSection>
        </FieldFrame>
    );
}

export function AnswerFields({ control }) {
    const { t } = useTranslation('quiz');
    const topicOptions = useEnumOptions('StudyTopic');
    const answerOptions = useWatch({ control, name: 'options' });
    return (
        <>
            <FormField
                control={control}
                name="answerIndex"
                label={t('outcome.correct')}
                component={CorrectAnswerField}
                options={answerOptions}
                isRequired
            />
            <FormSection title={t('editor.study')}>
                <FormField
                    control={control}
                    name="explanation"
                    label={t('editor.explanation')}
                    placeholder={t('editor.explanationExample')}
                    constraints={FIELD_CONSTRAINTS.explanation}
                    multiline
                />
                <FormField
                    control={control}
                    name="topic"
                    label={t('editor.topic')}
                    component={ChipField}
                    options={topicOptions}
                    isRequired
                />
            </FormSection>
            <ListSection>
                <SwitchField
                    control={control}
                    name="isPublished"
                    title={t('bank.published')}
                    description={t('editor.publishedHint')}
                />
            </ListSection>
        </>
    );
}
