import { ApplicationDetailScreen } from '../../screens/career/applications/ApplicationDetailScreen';
import { SentResumeScreen } from '../../screens/career/applications/SentResumeScreen';
import { JobDetailScreen } from '../../screens/career/jobDetail/JobDetailScreen';
import { HiddenClinicsScreen } from '../../screens/career/jobs/HiddenClinicsScreen';
import { SavedPostingsScreen } from '../../screens/career/jobs/SavedPostingsScreen';

export const careerRoutes = [
    { name: 'JobDetail', getComponent: () => JobDetailScreen },
    { name: 'SavedPostings', getComponent: () => SavedPostingsScreen },
    { name: 'HiddenClinics', getComponent: () => HiddenClinicsScreen },
    { name: 'ApplicationDetail', getComponent: () => ApplicationDetailScreen },
    { name: 'SentResume', getComponent: () => SentResumeScreen },
];
