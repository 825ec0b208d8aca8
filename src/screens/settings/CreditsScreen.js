import { useTranslation } from 'react-i18next';
import { AppIcon, AppText, ListRow, ListSection, ScreenLayout } from '../../components/ui';
import { useAdapters } from '../../hooks/useAdapters';

const SOURCE_URLS_BY_SECTION = {
    regions: {
        sgis: 'https://sgis.kostat.go.kr',
        admdongkor: 'https://github.com/vuski/admdongkor',
        southKoreaMaps: 'https://github.com/southkorea/southkorea-maps',
    },
    fees: { hira: 'https://www.hira.or.kr', nhis: 'https://www.nhis.or.kr' },
    design: {
        pretendard: 'https://github.com/orioncactus/pretendard',
        icons: 'https://pictogrammers.com/library/mdi/',
    },
};

export function CreditsScreen() {
    const { t } = useTranslation('settings');
    const { links } = useAdapters();
    return (
        <ScreenLayout title={t('credits.title')}>
            {Object.entries(SOURCE_URLS_BY_SECTION).map(([sectionName, sourceUrls]) => (
                <ListSection key={sectionName} title={t(`credits.sections.${sectionName}`)}>
                    {Object.entries(sourceUrls).map(([sourceName, url]) => (
                        <ListRow
                            key={sourceName}
                            role="link"
                            title={t(`credits.${sourceName}.title`)}
                            description={t(`credits.${sourceName}.description`)}
                            trailing={
                                <AppIcon name="open-in-new" size={18} color="foregroundTertiary" />
                            }
                            hasChevron={false}
                            onPress={() => links.openUrl(url)}
                        />
                    ))}
                </ListSection>
            ))}
            <AppText variant="caption" align="center">
                {t('credits.trademarks')}
            </AppText>
        </ScreenLayout>
    );
}
