import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { CareerScreen } from '../screens/career/CareerScreen';
import { GrowScreen } from '../screens/grow/GrowScreen';
import { MeScreen } from '../screens/me/MeScreen';
import { RecruiterCareerScreen } from '../screens/recruiter/RecruiterCareerScreen';
import { TogetherScreen } from '../screens/together/TogetherScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();
const renderTabBar = tabBarProps => <TabBar {...tabBarProps} />;

export function TabNavigator() {
    const isRecruiter = useCurrentUser().role === 'recruiter';
    return (
        <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
            <Tabs.Screen
                name="Career"
                getComponent={() => (isRecruiter ? RecruiterCareerScreen : CareerScreen)}
            />
            <Tabs.Screen name="Grow" getComponent={() => GrowScreen} />
            <Tabs.Screen name="Me" getComponent={() => MeScreen} />
            <Tabs.Screen name="Together" getComponent={() => TogetherScreen} />
        </Tabs.Navigator>
    );
}
