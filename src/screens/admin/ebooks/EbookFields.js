import { useTranslation } from 'react-i18next';
import { SkillsField } from '../../../components/skills/SkillsField';
import { ChipField, FormField, FormSection } from '../../../components/ui';
import { useEnumOptions } from '../../../hooks/useEnumOptions';
import { CONSTRAINTS } from '../../../services/generated/schemas';
import { DIGITS_CONSTRAINTS } from '../../../utils/numberFields';

export function EbookFields({ control }) {
    const { t } = useTranslation('admin');
    const priceOptions = [
        { value: true, label: t('ebooks:free') },
        { value: false, label: t('ebooks:paid') },
    ];
    const bindField = name => ({
        control,
        name,
        label: t(`editor.fields.${name}`),
        constraints: CONSTRAINTS.EbookRequest[name],
    });
    return (
        <>
            <FormSection title={t('editor.book')}>
                <FormField {...bindField('title')} />
                <FormField {...bindField('author')} />
                <FormField {...bindField('publisher')} />
                <FormField
                    {...bindField('year')}
                    constraints={DIGITS_CONSTRAINTS}
                    patternMessage={t('ebooks:digitsOnly')}
                    inputMode="numeric"
                />
                <FormField
                    {...bindField('url')}
                    placeholder="https://"
                    patternMessage={t('fieldErrors.invalid_link')}
                    inputMode="url"
                    autoCapitalize="none"
                    autoCorrect={false}
                />
                <FormField {...bindField('summary')} multiline />
                <FormField
                    {...bindField('learningPoints')}
                    hint={t('editor.hints.learningPoints')}
                    multiline
                />
            </FormSection>
            <FormSection title={t('editor.classification')}>
                <FormField
                    {...bindField('topic')}
                    component={ChipField}
                    options={useEnumOptions('StudyTopic')}
                    isRequired
                />
                <FormField
                    {...bindField('level')}
                    component={ChipField}
                    options={useEnumOptions('EbookLevel')}
                />
                <FormField
                    {...bindField('language')}
                    component={ChipField}
                    options={useEnumOptions('EbookLanguage')}
                />
                <FormField {...bindField('isFree')} component={ChipField} options={priceOptions} />
                <FormField
                    {...bindField('skills')}
                    component={SkillsField}
                    maxCount={CONSTRAINTS.EbookRequest.skills.maxItems}
                    hint={t('editor.hints.skills')}
                />
                <FormField {...bindField('keywords')} hint={t('editor.hints.keywords')} />
            </FormSection>
            <FormSection title={t('editor.recommendation')}>
                <FormField {...bindField('recommender')} hint={t('editor.hints.recommender')} />
                <FormField {...bindField('recommendation')} multiline />
            </FormSection>
        </>
    );
}
