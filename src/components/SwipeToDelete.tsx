import {useEffect, useRef, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {colors, radii, spacing} from '../styles/theme';
import {TrashBinTrashIcon} from './icons';

interface SwipeToDeleteProps {
  /** Identifies the item, so that a recycled row starts closed. */
  itemId: string;
  onSwipe(): void;
  children: ReactNode;
}

export function SwipeToDelete({itemId, onSwipe, children}: SwipeToDeleteProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  useEffect(() => swipeableRef.current?.reset(), [itemId]);

  function handleOpen() {
    swipeableRef.current?.close();
    onSwipe();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableWillOpen={handleOpen}
      renderRightActions={renderIndicator}
      childrenContainerStyle={styles.content}>
      {children}
    </Swipeable>
  );
}

function renderIndicator(progress: SharedValue<number>) {
  return <DeleteIndicator progress={progress} />;
}

function DeleteIndicator({progress}: {progress: SharedValue<number>}) {
  const fadeStyle = useAnimatedStyle(() => ({opacity: progress.get()}));
  return (
    <Animated.View aria-hidden style={[styles.indicator, fadeStyle]}>
      <TrashBinTrashIcon color={colors.page} strokeWidth={2} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: {backgroundColor: colors.page, borderRadius: radii.lg},
  indicator: {
    width: 88,
    marginLeft: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.error,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
