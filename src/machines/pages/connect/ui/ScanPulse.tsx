import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Icon } from '@/components/common/Icon';
import { useIllustrationSize } from '@/hooks/useScreenMetrics';

const PULSE_DURATION_MS = 1800;

export function ScanPulse(): ReactElement {
  const size = useIllustrationSize();
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));
  const scale = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.86, 1] });

  useEffect(() => {
    if (!isMotionReduced) {
      const animation = Animated.loop(
        Animated.timing(phase, { toValue: 1, duration: PULSE_DURATION_MS, useNativeDriver: true })
      );
      animation.start();
      return () => animation.stop();
    }
  }, [isMotionReduced, phase]);

  return (
    <View
      className="my-2 items-center justify-center self-center"
      style={{ width: size, height: size }}>
      <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ scale }] }]}>
        <View className="absolute inset-0 rounded-full bg-accent opacity-15" />
        <View className="absolute inset-[14%] rounded-full bg-accent opacity-25" />
      </Animated.View>
      <View className="size-[48%] items-center justify-center rounded-full bg-primary">
        <Icon name="bluetooth" size={size / 5} color="onPrimary" />
      </View>
    </View>
  );
}
