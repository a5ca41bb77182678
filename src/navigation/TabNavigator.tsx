import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useUnreadEnquiryCount } from '@/hooks/enquiries/useEnquiries';
import { AssistantScreen } from '@/screens/assistant/AssistantScreen';
import { HomeScreen } from '@/screens/discovery/HomeScreen';
import { OnboardingScreen } from '@/screens/discovery/OnboardingScreen';
import { EnquiriesScreen } from '@/screens/enquiries/EnquiriesScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { SavedScreen } from '@/screens/saved/SavedScreen';
import { useSearchStore } from '@/store/search.store';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const hasCity = useSearchStore((state) => state.city !== null);
  const unreadCount = useUnreadEnquiryCount();

  // Onboarding replaces the tabs only, so that a link on a fresh install still opens above it.
  if (!hasCity) return <OnboardingScreen />;
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="Assistant" component={AssistantScreen} />
      <Tab.Screen name="Enquiries" component={EnquiriesScreen} options={{ tabBarBadge: unreadCount }} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
