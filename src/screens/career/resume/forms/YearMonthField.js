// Neither system has a picker for a month without a day, so this one asks for the year, then the month.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
    ActionButton,
    AppText,
    BottomSheet,
    HStack,
    PickerField,
    ToggleChip,
    Touchable,
} from '../../../../components/ui';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../../../theme';
import { formatDate } from '../../../../utils/formatting';
import { getKstDate } from '../../../../utils/kstDate';
import { formatYearMonth } from '../../../../utils/resumeFormatting';

const YEAR_COUNT = 48;

function listYearOptions(futureYearCount) {
    const latestYear = Number(getKstDate().slice(0, 4)) + futureYearCount;
    return Array.from({ length: YEAR_COUNT }, (_, index) => {
        const value = String(latestYear - index);
        return { value, label: value };
    });
}

function listMonthOptions(year) {
    return Array.from({ length: 12 }, (_, index) => {
        const value = `${year}-${String(index + 1).padStart(2, '0')}`;
        return { value, label: formatDate(value, 'month') };
    });
}

function OptionGrid({ options, value, onChange }) {
    const styles = useStyles();
    return (
        <HStack isWrapping style={styles.grid}>
            {options.map(option => {
                const isSelected = option.value === value;
                return (
                    <View key={option.value} style={styles.cell}>
                        <Touchable
                            role="radio"
                            aria-checked={isSelected}
                            onPress={() => onChange(option.value)}
                            style={[styles.option, isSelected && styles.selectedOption]}
                        >
                            <AppText
                                weight="medium"
                                color={isSelected ? 'onBrand' : undefined}
                                isTabular
                            >
                                {option.label}
                            </AppText>
                        </Touchable>
                    </View>
                );
            })}
        </HStack>
    );
}

/** Edits a value that is YYYY-MM, YYYY or null. */
export function YearMonthField({ label, error, value, futureYearCount = 0, onChange }) {
    const { t } = useTranslation('resume');
    const [isOpen, setIsOpen] = useState(false);
    const [year, setYear] = useState(null);

    function openSheet() {
        setYear(value ? value.slice(0, 4) : null);
        setIsOpen(true);
    }

    function selectValue(selectedValue) {
        setIsOpen(false);
        onChange(selectedValue);
    }

    const yearChip = (
        <HStack>
            <ToggleChip
                label={t('year', { value: year })}
                trailingIcon="chevron-down"
                onPress={() => setYear(null)}
            />
        </HStack>
    );
    const buttonProps = { size: 'medium', variant: 'outlined' };
    const monthFooter = (
        <>
            <ActionButton
                label={t('datePicker.yearOnly')}
                onPress={() => selectValue(year)}
                {...buttonProps}
            />
            {value ? (
                <ActionButton
                    label={t('datePicker.clear')}
                    tone="critical"
                    onPress={() => selectValue(null)}
                    {...buttonProps}
                />
            ) : null}
        </>
    );
    return (
        <>
            <PickerField
                label={label}
                error={error}
                text={value && formatYearMonth(value)}
                placeholder={t('actions.select')}
                onPress={openSheet}
            />
            <BottomSheet
                isOpen={isOpen}
                isFullHeight={!year}
                title={label}
                description={t(year ? 'datePicker.chooseMonth' : 'datePicker.chooseYear')}
                header={year ? yearChip : null}
                footer={year ? monthFooter : null}
                onClose={() => setIsOpen(false)}
            >
                {year ? (
                    <OptionGrid
                        options={listMonthOptions(year)}
                        value={value}
                        onChange={selectValue}
                    />
                ) : (
                    <OptionGrid
                        options={listYearOptions(futureYearCount)}
                        value={value?.slice(0, 4)}
                        onChange={setYear}
                    />
                )}
            </BottomSheet>
        </>
    );
}

const useStyles = createStyles(colors => ({
    grid: { margin: -spacing.xs },
    cell: { width: '25%', padding: spacing.xs },
    option: {
        minHeight: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.input,
        backgroundColor: colors.neutralTint,
    },
    selectedOption: { backgroundColor: colors.brand },
}));
