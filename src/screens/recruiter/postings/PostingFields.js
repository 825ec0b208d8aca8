import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SkillsField } from '../../../components/skills/SkillsField';
import {
    ChipField,
    DateTimeField,
    FormField,
    FormSection,
    InlineBanner,
} from '../../../components/ui';
import { useEnumOptions } from '../../../hooks/useEnumOptions';
import { useKstToday } from '../../../hooks/useKstToday';
import { useSkills } from '../../../hooks/useSkills';
import { CONSTRAINTS } from '../../../services/generated/schemas';
import { parseAmount } from '../../../utils/numberFields';
import { formatPay } from '../../../utils/postingFormatting';
import { findDiscriminatoryPhrases } from './discriminatoryWording';

const EXPERIENCE_YEAR_OPTIONS = [0, 1, 2, 3, 5, 7, 10];
const AMOUNT_CONSTRAINTS = { pattern: '^[0-9][0-9,]*$' };
const DECIMAL_CONSTRAINTS = { pattern: '^[0-9]+(\\.[0-9]+)?$' };

/** A FormField whose label and constraints follow from name. */
function PostingField({ name, ...fieldProps }) {
    const { t } = useTranslation('recruiter');
    const { control } = useFormContext();
    return (
        <FormField
            control={control}
            name={name}
            label={t(`editor.fields.${name}`)}
            constraints={CONSTRAINTS.PostingRequest[name]}
            {...fieldProps}
        />
    );
}

function EnumField({ name, enumName }) {
    const options = useEnumOptions(enumName);
    return <PostingField name={name} component={ChipField} options={options} />;
}

/** Its hint repeats the typed amount as seekers will read it. */
function AmountField({ name, hint, ...fieldProps }) {
    const { t } = useTranslation('recruiter');
    const [payType, text] = useWatch({ name: ['payType', name] });
    const amount = parseAmount(text);
    return (
        <PostingField
            name={name}
            constraints={AMOUNT_CONSTRAINTS}
            patternMessage={t('editor.numberFormat')}
            hint={amount > 0 ? formatPay({ payType, payMin: amount }, 'long') : hint}
            placeholder={t(`editor.placeholders.${name}.${payType}`)}
            inputMode="numeric"
            {...fieldProps}
        />
    );
}

/** A text field that warns about discriminatory wording. */
function WordingField({ name, ...fieldProps }) {
    const { t } = useTranslation('recruiter');
    const phrases = findDiscriminatoryPhrases(useWatch({ name }));
    return (
        <>
            <PostingField
                name={name}
                placeholder={t(`editor.placeholders.${name}`)}
                {...fieldProps}
            />
            {phrases.length > 0 && (
                <InlineBanner
                    tone="caution"
                    icon="scale-balance"
                    title={t('editor.wordingTitle', { phrases: phrases.join(', ') })}
                    message={t('editor.wordingWarning')}
                />
            )}
        </>
    );
}

/** All fields of a posting. It needs a FormProvider. */
export function PostingFields() {
    const { t } = useTranslation('recruiter');
    const { listSkillOptions } = useSkills();
    const today = useKstToday();
    const experienceOptions = EXPERIENCE_YEAR_OPTIONS.map(years => ({
        value: years,
        label: t(`career:detail.${years > 0 ? 'minExperience' : 'noExperience'}`, { years }),
    }));
    return (
        <>
            <FormSection title={t('editor.sections.role')}>
                <WordingField name="title" />
                <EnumField name="occupation" enumName="Occupation" />
                <EnumField name="jobType" enumName="JobType" />
                <PostingField
                    name="minExperienceYears"
                    component={ChipField}
                    options={experienceOptions}
                />
            </FormSection>
            <FormSection title={t('career:detail.hours')}>
                <EnumField name="workDays" enumName="Weekday" />
                <PostingField name="startTime" component={DateTimeField} mode="time" />
                <PostingField name="endTime" component={DateTimeField} mode="time" />
                <PostingField
                    name="weeklyHours"
                    constraints={DECIMAL_CONSTRAINTS}
                    isRequired
                    patternMessage={t('editor.numberFormat')}
                    hint={t('editor.hints.weeklyHours')}
                    inputMode="decimal"
                />
            </FormSection>
            <FormSection title={t('editor.sections.pay')}>
                <EnumField name="payType" enumName="PayType" />
                <AmountField name="payMin" isRequired hint={t('editor.hints.payMin')} />
                <AmountField name="payMax" hint={t('editor.hints.payMax')} />
            </FormSection>
            <FormSection title={t('editor.sections.details')}>
                <WordingField name="description" multiline />
                <PostingField
                    name="tags"
                    component={SkillsField}
                    maxCount={CONSTRAINTS.PostingRequest.tags.maxItems}
                    hint={t('editor.hints.tags')}
                />
                <PostingField
                    name="benefits"
                    component={ChipField}
                    options={listSkillOptions('benefit')}
                />
                <PostingField
                    name="closesOn"
                    component={DateTimeField}
                    minimumDate={today}
                    hint={t('editor.hints.closesOn')}
                />
            </FormSection>
        </>
    );
}
