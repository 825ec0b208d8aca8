import { useTranslation } from 'react-i18next';
import { TabScreenLayout } from '../../components/app/TabScreenLayout';
import { useFeeTableQuery } from '../../components/fees/useFeeTable';
import { EbooksSection } from './ebooks/EbooksSection';
import { FeesSection } from './fees/FeesSection';
import { QuizSection } from './quiz/QuizSection';

export function GrowScreen() {
    const { t } = useTranslation('quiz');
    // Caches the fee table before the first search, which may happen offline.
    useFeeTableQuery();

    const sections = [
        { value: 'quiz', label: t('sections.quiz'), content: <QuizSection /> },
        { value: 'fees', label: t('sections.fees'), content: <FeesSection /> },
        { value: 'ebooks', label: t('sections.ebooks'), content: <EbooksSection /> },
    ];
    return <TabScreenLayout sections={sections} />;
}
