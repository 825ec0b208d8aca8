import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing } from '../../theme';
import { InboxButton } from '../notifications/InboxButton';
import { AppText, HStack, IconButton, SectionTabs, VStack } from '../ui';

/**
 * The root screen of a tab. sections is a list of {value, label, content}; the route parameter
 * `section` selects the one whose content is mounted. A section with routeName instead of content
 * opens that screen.
 */
export function TabScreenLayout({ sections, defaultSection = sections[0].value }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const route = useRoute();
    const styles = useStyles();
    const { top } = useSafeAreaInsets();
    const selectedValue = route.params?.section ?? defaultSection;
    const selectedSection = sections.find(({ value }) => value === selectedValue) ?? sections[0];

    function selectSection(section) {
        const { routeName } = sections.find(({ value }) => value === section);
        if (routeName) {
            navigation.navigate(routeName);
        } else {
            navigation.setParams({ section });
        }
    }

    return (
        <VStack isFlexible>
            <HStack style={[styles.header, { paddingTop: top + spacing.xs }]}>
                <AppText variant="tabTitle" role="heading" style={styles.title}>
                    {t(`tabs.${route.name}`)}
                </AppText>
                <InboxButton />
                <IconButton
                    icon="cog-outline"
                    label={t('settings')}
                    onPress={() => navigation.navigate('Settings')}
                />
            </HStack>
            <SectionTabs
                options={sections}
                value={selectedSection.value}
                onChange={selectSection}
            />
            <VStack key={selectedSection.value} isFlexible>
                {selectedSection.content}
            </VStack>
        </VStack>
    );
}

const useStyles = createStyles(colors => ({
    header: { paddingLeft: spacing.lg, paddingRight: 6, backgroundColor: colors.cardBackground },
    title: { flex: 1 },
}));
