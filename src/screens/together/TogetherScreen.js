import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreenLayout } from '../../components/app/TabScreenLayout';
import { useEnumOptions } from '../../hooks/useEnumOptions';
import { BoardSection } from './board/BoardSection';

export function TogetherScreen() {
    const { t } = useTranslation();
    // The feed is kept here so that it survives a change of category.
    const [feed, setFeed] = useState('latest');
    const options = [{ label: t('all') }, ...useEnumOptions('PostCategory')];
    const sections = options.map(({ value: category, label }) => ({
        value: category ?? 'all',
        label,
        content: <BoardSection category={category} feed={feed} onChangeFeed={setFeed} />,
    }));
    return <TabScreenLayout sections={sections} />;
}
