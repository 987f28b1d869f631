import {useEffect, useRef, useState, type ReactNode} from 'react';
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
import {TouchableCard} from './Touchable';

interface DeletableRowProps {
  /** Identifies the item, so that a recycled row starts closed. */
  itemId: string;
  testID: string;
  onPress(): void;
  /** Called for a left swipe and for the screen reader's Delete action. */
  onDelete(): void;
  children: ReactNode;
}

export function DeletableRow({
  itemId,
  testID,
  onPress,
  onDelete,
  children,
}: DeletableRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The release of a drag must not count as a press.
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    swipeableRef.current?.reset();
    setIsDragging(false);
  }, [itemId]);

  function handleOpen() {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsDragging(true)}
      onSwipeableWillOpen={handleOpen}
      onSwipeableClose={() => setIsDragging(false)}
      renderRightActions={renderIndicator}
      childrenContainerStyle={styles.content}>
      <TouchableCard
        testID={testID}
        secondaryAction={{label: 'Delete', onActivate: onDelete}}
        onPress={isDragging ? undefined : onPress}>
        {children}
      </TouchableCard>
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
