import { useEffect } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  ScrollView,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useIsFocused } from '@react-navigation/native';
import { useTheme } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { styles } from './Sheet.styles';
import { Text } from '../Text';

const MOTION = { duration: 220 };
const FLING_SECONDS = 0.15;

/**
 * A bottom sheet that is dragged by its header between two `heights`, or down
 * to close. Its height moves, not its offset, so all of it scrolls at either.
 */
export function Sheet({
  title,
  subtitle,
  leading,
  heights,
  isExpanded,
  onExpandedChange,
  onClose,
  scroll = true,
  children,
}) {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const target = isExpanded ? heights.expanded : heights.resting;
  const height = useSharedValue(heights.resting * 0.6);

  useEffect(() => {
    height.set(withTiming(target, MOTION));
  }, [height, target]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [isFocused, onClose]);

  const drag = Gesture.Pan()
    .activeOffsetY([-6, 6])
    .onChange(event => {
      height.set(Math.min(heights.expanded, height.get() - event.changeY));
    })
    .onEnd(event => {
      const landing = height.get() - event.velocityY * FLING_SECONDS;
      if (landing < heights.resting * 0.55) {
        scheduleOnRN(onClose);
        return;
      }
      const expands = landing > (heights.resting + heights.expanded) / 2;
      height.set(
        withTiming(expands ? heights.expanded : heights.resting, MOTION),
      );
      scheduleOnRN(onExpandedChange, expands);
    });
  const moving = useAnimatedStyle(() => ({ height: height.get() }));

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      style={[
        styles.sheet,
        {
          backgroundColor: colors.card,
          borderColor: colors.hairline,
          boxShadow: colors.raisedShadow,
        },
        moving,
      ]}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.header}>
          <View style={[styles.handle, { backgroundColor: colors.handle }]} />
          <View style={styles.titleRow}>
            {leading && <View style={styles.leading}>{leading}</View>}
            <View style={styles.titles}>
              <Text
                role="heading"
                variant="title"
                numberOfLines={isExpanded ? 4 : 2}
              >
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text variant="small" tone="secondaryText">
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton
              icon={isExpanded ? 'chevron-down' : 'chevron-up'}
              label={isExpanded ? 'Show less' : 'Show more'}
              onPress={() => onExpandedChange(!isExpanded)}
            />
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {scroll ? (
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </Animated.View>
  );
}
