import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../../components/app/SwitchField';
import { DateTimeField, FormField, FormSection, ListSection } from '../../../components/ui';
import { CONSTRAINTS } from '../../../services/generated/schemas';
import { createStyles } from '../../../theme';

export function PolicyFields({ control }) {
    const { t } = useTranslation('policies');
    const styles = useStyles();
    const bindField = name => ({
        control,
        name,
        label: t(`fields.${name}`),
        constraints: CONSTRAINTS.PolicyNoteRequest[name],
    });
    return (
        <>
            <FormSection title={t('editor.content')}>
                <FormField {...bindField('title')} placeholder={t('editor.titleExample')} />
                <FormField
                    {...bindField('body')}
                    placeholder={t('editor.bodyExample')}
                    hint={t('hints.body')}
                    multiline
                    style={styles.body}
                />
                <FormField {...bindField('effectiveFrom')} component={DateTimeField} />
            </FormSection>
            <ListSection>
                <SwitchField
                    control={control}
                    name="isMonthOnly"
                    title={t('fields.isMonthOnly')}
                    description={t('hints.isMonthOnly')}
                />
                <SwitchField
                    control={control}
                    name="isAnnouncedOnly"
                    title={t('fields.isAnnouncedOnly')}
                    description={t('hints.isAnnouncedOnly')}
                />
            </ListSection>
            <FormSection title={t('editor.source')}>
                <FormField {...bindField('sourceName')} />
                <FormField
                    {...bindField('sourceUrl')}
                    patternMessage={t('editor.invalidUrl')}
                    placeholder="https://"
                    keyboardType="url"
                    autoCapitalize="none"
                    autoCorrect={false}
                />
            </FormSection>
        </>
    );
}

const useStyles = createStyles(() => ({ body: { minHeight: 260 } }));
