import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme';

import { isTabName, TabBarItem } from './TabBarItem';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  function selectTab(route: Route<string>): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {state.routes.map(
        (route, index) =>
          isTabName(route.name) && (
            <TabBarItem
              key={route.key}
              name={route.name}
              isSelected={index === state.index}
              badgeCount={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
              onPress={() => selectTab(route)}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
