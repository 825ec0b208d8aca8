import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreenLayout } from '../../components/app/TabScreenLayout';
import { IS_FIRST_VISIT_KEY } from '../../config/storedValueKeys';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useGetAppliedPostingIdsQuery } from '../../services/generated/endpoints';
import { ApplicationsSection } from './applications/ApplicationsSection';
import { JobsSection } from './jobs/JobsSection';
import { MapSection } from './map/MapSection';
import { ResumeSection } from './resume/ResumeSection';

export function CareerScreen() {
    const { t } = useTranslation('career');
    const [isFirstVisit, setIsFirstVisit] = useStoredValue(IS_FIRST_VISIT_KEY);
    const [defaultSection] = useState(isFirstVisit ? 'resume' : 'jobs');
    useEffect(() => setIsFirstVisit(undefined), [setIsFirstVisit]);
    // Each PostingRow reads this query through useHasApplied.
    useGetAppliedPostingIdsQuery();

    const sections = [
        { value: 'jobs', label: t('sections.jobs'), content: <JobsSection /> },
        { value: 'map', label: t('sections.map'), content: <MapSection /> },
        {
            value: 'applications',
            label: t('sections.applications'),
            content: <ApplicationsSection />,
        },
        { value: 'resume', label: t('sections.resume'), content: <ResumeSection /> },
    ];
    return <TabScreenLayout sections={sections} defaultSection={defaultSection} />;
}
