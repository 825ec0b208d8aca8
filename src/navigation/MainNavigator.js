import { JournalRuntime } from '../components/me/JournalRuntime';
import { NotificationListener } from '../components/notifications/NotificationListener';
import { ParseJobWatcher } from '../components/resume/ParseJobWatcher';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { PendingLinkOpener } from './PendingLinkOpener';
import { adminHomeRoutes } from './routes/adminHomeRoutes';
import { careerRoutes } from './routes/careerRoutes';
import { ebookAdminRoutes, ebookRoutes } from './routes/ebookRoutes';
import { growAdminRoutes, growRoutes } from './routes/growRoutes';
import { meRoutes } from './routes/meRoutes';
import { notificationRoutes } from './routes/notificationRoutes';
import { recruiterAdminRoutes, recruiterRoutes } from './routes/recruiterRoutes';
import { resumeRoutes } from './routes/resumeRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { togetherAdminRoutes, togetherRoutes } from './routes/togetherRoutes';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';

const commonRoutes = [
    { name: 'Tabs', getComponent: () => TabNavigator },
    ...growRoutes,
    ...ebookRoutes,
    ...meRoutes,
    ...togetherRoutes,
    ...notificationRoutes,
    ...settingsRoutes,
];
const seekerRoutes = [...commonRoutes, ...careerRoutes, ...resumeRoutes];

export const ROUTES_BY_ROLE = {
    seeker: seekerRoutes,
    recruiter: [...commonRoutes, ...recruiterRoutes],
    admin: [
        ...seekerRoutes,
        ...adminHomeRoutes,
        ...ebookAdminRoutes,
        ...growAdminRoutes,
        ...recruiterAdminRoutes,
        ...togetherAdminRoutes,
    ],
};

export function MainNavigator() {
    const { role } = useCurrentUser();
    return (
        <StackNavigator routes={ROUTES_BY_ROLE[role]}>
            <JournalRuntime />
            <NotificationListener />
            <PendingLinkOpener />
            {role !== 'recruiter' && <ParseJobWatcher />}
        </StackNavigator>
    );
}
