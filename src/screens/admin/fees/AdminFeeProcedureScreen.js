// A procedure's search details and all of its fee rows, grouped by effective date.
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
    ActionButton,
    AppText,
    ListRow,
    ListSection,
    QueryContent,
    ScreenLayout,
} from '../../../components/ui';
import { useGetFeeProcedureQuery } from '../../../services/generated/endpoints';
import { ENUMS } from '../../../services/generated/schemas';
import { listEffectiveDates } from '../../../utils/feeRates';
import { formatDate, formatWon } from '../../../utils/formatting';

function compareTiers(first, second) {
    return ENUMS.FeeTier.indexOf(first.tier) - ENUMS.FeeTier.indexOf(second.tier);
}

export function AdminFeeProcedureScreen({ navigation, route }) {
    const { t } = useTranslation('fees');
    const { procedureCode } = route.params;
    const query = useGetFeeProcedureQuery({ procedureCode });
    const isFocused = useIsFocused();
    // Deleting a procedure's last row deletes the procedure.
    const isDeleted = query.error?.status === 404;

    useEffect(() => {
        if (isDeleted && isFocused) {
            navigation.goBack();
        }
    }, [isDeleted, isFocused, navigation]);

    const renderItem = item => (
        <ListRow
            key={item.id}
            title={t(`tierNames.${item.tier}`)}
            description={item.code}
            trailing={
                <AppText weight="bold" isTabular>
                    {formatWon(item.amountKrw)}
                </AppText>
            }
            onPress={() => navigation.navigate('FeeItemEditor', { procedureCode, itemId: item.id })}
        />
    );
    const renderProcedure = ({ name, nameEn, category, aliases, items }) => (
        <>
            <ListSection
                title={t('procedure.details')}
                actionLabel={t('actions.edit')}
                onAction={() => navigation.navigate('FeeProcedureEditor', { procedureCode })}
            >
                <ListRow title={name} description={nameEn} />
                <ListRow title={t('fields.category')} value={t(`FeeCategory.${category}`)} />
                <ListRow title={t('fields.aliases')} description={aliases.join(', ') || '–'} />
            </ListSection>
            {listEffectiveDates(items)
                .reverse()
                .map(date => (
                    <ListSection key={date} title={t('effective', { date: formatDate(date) })}>
                        {items
                            .filter(item => item.effectiveFrom === date)
                            .sort(compareTiers)
                            .map(renderItem)}
                    </ListSection>
                ))}
        </>
    );

    return (
        <ScreenLayout
            title={procedureCode}
            onRefresh={query.refetch}
            footer={
                <ActionButton
                    icon="plus"
                    label={t('item.new')}
                    onPress={() => navigation.navigate('FeeItemEditor', { procedureCode })}
                />
            }
        >
            <QueryContent query={query}>{renderProcedure}</QueryContent>
        </ScreenLayout>
    );
}
