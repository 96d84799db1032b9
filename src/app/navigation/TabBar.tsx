import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCrewUnreadCounts } from '@/app/crew/useCrewUnreadCounts';
import { AppText } from '@/components/AppText';
import { Tab, type TabProps } from '@/components/controls/Tab';
import { Icon } from '@/components/Icon';
import { RADII, SPACING } from '@/constants/spacing';
import { type TabName, TABS } from '@/constants/tabs';
import { useTheme } from '@/hooks/useTheme';
import { formatUnreadCount } from '@/lib/communities/unreadCounts';

import { TabBadge } from './TabBadge';

type TabBarItemProps = TabProps & { name: TabName; unreadCount: number };

/** The largest font scale at which five labels fit in 320 dp. */
const MAX_LABEL_FONT_SCALE = 1.15;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const { communities, support } = useCrewUnreadCounts();
  const crewUnreadCount = communities + support;

  function selectTab(key: string, name: string): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.divider,
          paddingBottom: Math.max(insets.bottom, SPACING.sm),
        },
      ]}
    >
      {state.routes.map(({ key, name }, index) => (
        <TabBarItem
          key={key}
          name={name as TabName}
          index={index}
          tabCount={state.routes.length}
          isSelected={index === state.index}
          unreadCount={name === 'Crew' ? crewUnreadCount : 0}
          onPress={() => selectTab(key, name)}
        />
      ))}
    </View>
  );
}

function TabBarItem({ name, isSelected, unreadCount, ...tabProps }: TabBarItemProps): ReactElement {
  const { tints } = useTheme();
  const tab = TABS[name];
  const color = isSelected ? tab.color : 'textSecondary';
  const badgeLabel = unreadCount > 0 ? formatUnreadCount(unreadCount) : null;

  return (
    <Tab
      {...tabProps}
      aria-label={badgeLabel === null ? name : `${name}, ${badgeLabel} unread`}
      isSelected={isSelected}
      style={styles.item}
    >
      <View style={[styles.indicator, isSelected && { backgroundColor: tints[tab.color] }]}>
        <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={22} color={color} />
      </View>
      <AppText
        variant="micro"
        weight={isSelected ? 'extraBold' : 'semiBold'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {name}
      </AppText>
      {badgeLabel !== null && <TabBadge label={badgeLabel} color={tab.color} />}
    </Tab>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: SPACING.xs },
  item: { flex: 1, alignItems: 'center', gap: 1, paddingTop: SPACING.sm },
  indicator: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
});
