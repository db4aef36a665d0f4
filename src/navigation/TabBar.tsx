import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { isConnected } from '@/machines/store/connection.store';
import { useConnectionStore } from '@/machines/store/machineStores';
import { SHADOWS } from '@/theme/tokens';
import type { TabParamList } from './routes';

const TAB_ICONS = {
  Sets: 'albums',
  Machines: 'hardware-chip',
  History: 'time',
  Settings: 'settings',
} as const;
/** Five labels share the width, so they can grow only slightly. */
const LABEL_FONT_SCALE = 1.15;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const hasConnection = useConnectionStore(({ connection }) => isConnected(connection));

  function renderTab(name: keyof TabParamList): ReactElement {
    const isSelected = state.routes[state.index].name === name;
    const color = isSelected ? 'primary' : 'textMuted';
    return (
      <Pressable
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        className="flex-1 items-center gap-0.5 py-2 active:opacity-60">
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={24}
          color={color}
        />
        <Text
          variant={isSelected ? 'pill' : 'tab'}
          color={color}
          maxFontSizeMultiplier={LABEL_FONT_SCALE}>
          {name}
        </Text>
      </Pressable>
    );
  }

  // The bar overlaps the page by the height of the raised button, because Android does not deliver
  // touches to a part of a view that lies outside its parent.
  return (
    <View className="-mt-8" style={[styles.passThrough, { paddingBottom: insets.bottom }]}>
      <View className="absolute inset-x-0 bottom-0 top-8 border-t border-border bg-surface" />
      <View
        className="w-full max-w-content flex-row items-end self-center"
        style={styles.passThrough}>
        <View role="tablist" className="flex-[2] flex-row">
          {renderTab('Sets')}
          {renderTab('Machines')}
        </View>
        <Pressable
          role="button"
          onPress={() => navigation.navigate(hasConnection ? 'Machine' : 'Connect', {})}
          className="flex-1 items-center pb-2 active:opacity-80">
          <View
            className="size-[68px] items-center justify-center rounded-full border-4 border-surface bg-primary"
            style={{ boxShadow: SHADOWS.card }}>
            <Icon name="bluetooth" size={26} color="onPrimary" />
            {hasConnection && (
              <View className="absolute right-0 top-0 size-4 rounded-full border-2 border-surface bg-accent" />
            )}
          </View>
          <Text variant="tab" color="textMuted" maxFontSizeMultiplier={1}>
            {hasConnection ? 'Connected' : 'Connect'}
          </Text>
        </Pressable>
        <View role="tablist" className="flex-[2] flex-row">
          {renderTab('History')}
          {renderTab('Settings')}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });
