import { useTranslation } from 'react-i18next';
import { TabScreenLayout } from '../../components/app/TabScreenLayout';
import { GoalsSection } from './goals/GoalsSection';
import { HomeSection } from './home/HomeSection';

export function MeScreen() {
    const { t } = useTranslation('me');
    const sections = [
        { value: 'home', label: t('sections.home'), content: <HomeSection /> },
        { value: 'feed', label: t('sections.feed'), routeName: 'JournalFeed' },
        { value: 'goals', label: t('sections.goals'), content: <GoalsSection /> },
    ];
    return <TabScreenLayout sections={sections} />;
}
