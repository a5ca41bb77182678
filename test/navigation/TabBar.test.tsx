import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { screen, userEvent } from '@testing-library/react-native';

import { TabBar } from '@/navigation/TabBar';

import { renderWithProviders } from '../support/renderWithProviders';

const Tab = createBottomTabNavigator();

function renderTabs(unreadCount = 0) {
  renderWithProviders(
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home">{() => null}</Tab.Screen>
      <Tab.Screen name="Enquiries" options={{ tabBarBadge: unreadCount }}>
        {() => null}
      </Tab.Screen>
    </Tab.Navigator>,
  );
}

describe('TabBar', () => {
  it('selects the pressed tab', async () => {
    renderTabs();

    await userEvent.press(screen.getByRole('tab', { name: 'Enquiries' }));

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Enquiries');
  });

  it('includes the badge count in the accessible name', () => {
    renderTabs(2);

    expect(screen.getByRole('tab', { name: 'Enquiries, 2 unread' })).toBeOnTheScreen();
  });
});
