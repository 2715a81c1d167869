import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { applyOpacity, colors, radii, shadows, sizes, spacing } from '@/theme/tokens';

import { useSafeBottomInset } from './bottomInset';
import { TabBarItem, type Tab } from './TabBarItem';

// Fades out the content that scrolls through the gap below the bar.
const FADE_GRADIENT = [
  applyOpacity(colors.background, 0),
  colors.background,
  colors.background,
] as const;

type TabBarProps = Pick<BottomTabBarProps, 'state' | 'navigation'> & {
  /** In display order. A tab whose `routeName` has no route file is not shown. */
  tabs: readonly Tab[];
};

export function TabBar({ state, navigation, tabs }: TabBarProps) {
  const bottom = useSafeBottomInset();
  const isKeyboardVisible = useKeyboardState((keyboardState) => keyboardState.isVisible);
  const activeRouteKey = state.routes[state.index]?.key;

  function openRoute(route: TabBarProps['state']['routes'][number]) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route.key !== activeRouteKey && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <>
      <LinearGradient
        colors={FADE_GRADIENT}
        style={[styles.fade, { height: bottom + sizes.tabBar }]}
      />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        <BlurView tint="dark" intensity={40} style={StyleSheet.absoluteFill} />
        <View style={[StyleSheet.absoluteFill, styles.tint]} />
        {tabs.map((tab) => {
          const route = state.routes.find(({ name }) => name === tab.routeName);
          return (
            route && (
              <TabBarItem
                key={route.key}
                tab={tab}
                isActive={route.key === activeRouteKey}
                onPress={() => openRoute(route)}
              />
            )
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.lg,
    boxShadow: shadows.floating,
  },
  tint: {
    borderRadius: radii.lg,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.glass,
  },
});
