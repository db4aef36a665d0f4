import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES } from '@/theme/tokens';
import { DoubleTapGuard } from '../common/DoubleTapGuard';
import { Text } from '../common/Text';
import { KeyboardAvoider } from './KeyboardAvoider';

/** Holds a Header, then a PageContent or a list, then an optional BottomBar. */
export function Page({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-1 bg-background">
      <KeyboardAvoider>{children}</KeyboardAvoider>
    </View>
  );
}

export function PageContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView {...PAGE_SCROLL_PROPS}>
      <View className="grow gap-3">{children}</View>
    </ScrollView>
  );
}

type BottomBarProps = {
  /** Says why the main action is disabled. */
  hint?: string | null;
  /** The result of the main action, which must stay visible wherever the page is scrolled. */
  notice?: ReactNode;
  children: ReactNode;
};

export function BottomBar({ hint, notice, children }: BottomBarProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: bottom }}>
      <View className="w-full max-w-content gap-2 self-center px-4 py-3">
        {notice}
        {hint ? (
          <Text isCompact variant="caption" className="text-center">
            {hint}
          </Text>
        ) : null}
        <View className="flex-row flex-wrap items-center gap-3">{children}</View>
      </View>
      {isFocused && <DoubleTapGuard />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The bottom padding clears the raised Connect button, and the home indicator if no bar does.
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZES.contentMaxWidth,
    alignSelf: 'center',
    padding: 16,
    paddingBottom: 56,
  },
});

/** For the ScrollView or list that fills a page: a centred, padded column. */
export const PAGE_SCROLL_PROPS = {
  contentContainerStyle: styles.column,
  keyboardShouldPersistTaps: 'handled',
  tabIndex: 0,
} as const;
