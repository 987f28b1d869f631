import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {useLayoutEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/theme';
import {useTabBarLayout} from './useTabBarLayout';

interface ContentListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to the top whenever this value changes. */
  scrollResetKey?: string;
}

/** FlashList anchors the first visible row by default, which would hide rows inserted above it. */
const NO_SCROLL_ANCHOR = {disabled: true};

export function ContentList<Item>({
  scrollResetKey,
  ...listProps
}: ContentListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const {clearance} = useTabBarLayout();
  useLayoutEffect(() => {
    listRef.current?.scrollToTop({animated: false});
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      ItemSeparatorComponent={Separator}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={[styles.content, {paddingBottom: clearance}]}
      {...listProps}
    />
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: spacing.md},
  separator: {height: spacing.sm},
});
