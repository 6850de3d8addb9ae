import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { color, maxWidth, outlined, radius, space } from '@/constants/tokens';
import { Glyph, type GlyphName } from './Glyph';
import { Label } from './Label';
import { Tappable } from './Tappable';

const TABS: { route: string; label: string; icon: GlyphName }[] = [
  { route: 'index', label: 'Markets', icon: 'chart' },
  { route: 'history', label: 'History', icon: 'history' },
  { route: 'settings', label: 'Settings', icon: 'settings' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View style={[styles.dock, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      <View role="tablist" aria-label="Sections" style={styles.bar}>
        {TABS.map(({ route, label, icon }) => {
          const selected = state.routes[state.index].name === route;
          return (
            <Tappable
              key={route}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(route)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Glyph name={icon} color={selected ? color.text : color.muted} />
              <Label variant="caption" tone={selected ? 'plain' : 'muted'} maxFontSizeMultiplier={1.4}>
                {label}
              </Label>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { alignItems: 'center', paddingHorizontal: space.sm, paddingTop: space.xs, backgroundColor: color.page },
  bar: {
    ...outlined,
    flexDirection: 'row',
    width: '100%',
    maxWidth: maxWidth.page,
    padding: 3,
    borderRadius: radius.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: space.xxs, paddingVertical: 6, borderRadius: radius.control },
  selected: { backgroundColor: color.selectedTab },
});
