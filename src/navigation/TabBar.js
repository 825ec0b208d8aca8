import { useTranslation } from 'react-i18next';
import { AppIcon, AppText, HStack, Touchable } from '../components/ui';
import { createStyles } from '../theme';

const ICONS_BY_TAB = {
    Career: 'briefcase-variant',
    Grow: 'sprout',
    Me: 'tooth',
    Together: 'forum',
};

export function TabBar({ state, navigation, insets }) {
    const { t } = useTranslation();
    const styles = useStyles();

    function selectTab({ key, name, params }) {
        // On this event, the list of a tab that is already selected scrolls to its top.
        navigation.emit({ type: 'tabPress', target: key });
        navigation.navigate(name, params);
    }

    return (
        <HStack role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
            {state.routes.map((route, index) => {
                const isSelected = index === state.index;
                const icon = ICONS_BY_TAB[route.name];
                const color = isSelected ? 'brand' : 'foregroundTertiary';
                return (
                    <Touchable
                        key={route.key}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => selectTab(route)}
                        style={styles.tab}
                    >
                        <AppIcon
                            name={isSelected ? icon : `${icon}-outline`}
                            size={25}
                            color={color}
                        />
                        <AppText
                            variant="caption"
                            weight={isSelected ? 'bold' : 'medium'}
                            color={color}
                            maxFontSizeMultiplier={1.3}
                        >
                            {t(`tabs.${route.name}`)}
                        </AppText>
                    </Touchable>
                );
            })}
        </HStack>
    );
}

const useStyles = createStyles(colors => ({
    bar: {
        borderTopWidth: 1,
        borderTopColor: colors.separator,
        backgroundColor: colors.cardBackground,
    },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: 54, paddingTop: 4 },
}));
