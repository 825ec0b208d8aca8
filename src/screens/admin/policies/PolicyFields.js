import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField, FormField, ListSection, SwitchRow } from '../../../components/ui';
import { CONSTRAINTS } from '../../../services/generated/schemas';
import { createStyles } from '../../../theme';

function SwitchField({ control, name }) {
    const { t } = useTranslation('policies');
    const { field } = useController({ control, name });
    return (
        <SwitchRow
            title={t(`fields.${name}`)}
            description={t(`hints.${name}`)}
            value={field.value}
            onChange={field.onChange}
        />
    );
}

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
            <FormField {...bindField('title')} />
            <FormField
                {...bindField('body')}
                hint={t('hints.body')}
                multiline
                style={styles.body}
            />
            <FormField {...bindField('effectiveFrom')} component={DateTimeField} />
            <ListSection>
                <SwitchField control={control} name="isMonthOnly" />
                <SwitchField control={control} name="isAnnouncedOnly" />
            </ListSection>
            <FormField {...bindField('sourceName')} />
            <FormField
                {...bindField('sourceUrl')}
                patternMessage={t('editor.invalidUrl')}
                placeholder="https://"
                keyboardType="url"
                autoCapitalize="none"
                autoCorrect={false}
            />
        </>
    );
}

const useStyles = createStyles(() => ({ body: { minHeight: 260 } }));
