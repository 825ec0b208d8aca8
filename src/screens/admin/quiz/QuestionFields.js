import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../../components/app/SwitchField';
import {
    AppText,
    Card,
    ChipField,
    FormField,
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
        <>
            <FormField
                control={control}
                name="text"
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
        </>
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
            <Card gap="sm">
                <AppText variant="title">{question.text}</AppText>
                {question.options.map((option, index) => (
                    <AppText
                        key={option}
                        color="foregroundSecondary"
                    >{`${OPTION_NUMBERS[index]}. ${option}`}</AppText>
                ))}
            </Card>
        </>
    );
}

export function AnswerFields({ control }) {
    const { t } = useTranslation('quiz');
    const topicOptions = useEnumOptions('StudyTopic');
    const answerOptions = OPTION_NUMBERS.map((number, index) => ({
        value: index,
        label: t('editor.option', { number }),
    }));
    return (
        <>
            <FormField
                control={control}
                name="answerIndex"
                label={t('outcome.correct')}
                component={ChipField}
                options={answerOptions}
                isRequired
            />
            <FormField
                control={control}
                name="explanation"
                label={t('editor.explanation')}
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
