import { ScrollView } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE } from '../../theme';
import { AppText } from './AppText';
import { VStack } from './Stack';
import { Touchable } from './Touchable';

/** options is a list of {value, label}. */
export function SectionTabs({ options, value, onChange }) {
    const styles = useStyles();
    return (
        <ScrollView
            horizontal
            role="tablist"
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.tabs}
            contentContainerStyle={styles.content}
        >
            {options.map(option => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => onChange(option.value)}
                        style={styles.tab}
                    >
                        <VStack
                            justify="center"
                            style={[styles.label, isSelected && styles.selectedLabel]}
                        >
                            <AppText
                                weight={isSelected ? 'bold' : 'medium'}
                                color={isSelected ? 'foreground' : 'foregroundTertiary'}
                            >
                                {option.label}
                            </AppText>
                        </VStack>
                    </Touchable>
                );
            })}
        </ScrollView>
    );
}

const useStyles = createStyles(colors => ({
    tabs: {
        flexGrow: 0,
        flexShrink: 0,
        borderBottomWidth: 1,
        borderBottomColor: colors.separator,
        backgroundColor: colors.cardBackground,
    },
    content: { paddingHorizontal: 5 },
    tab: { paddingHorizontal: 11 },
    label: {
        minHeight: MIN_TOUCH_SIZE,
        borderBottomWidth: 2,
        borderBottomColor: colors.cardBackground,
    },
    selectedLabel: { borderBottomColor: colors.foreground },
}));
