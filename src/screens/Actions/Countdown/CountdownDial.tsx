import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppSelector } from '../../../store/hooks';
import { selectIsQuiet } from '../../../store/slices/eventsSlice';

interface Props {
  secondsLeft: number;
  color: string;
}

export function CountdownDial({ secondsLeft, color }: Props): ReactNode {
  const isQuiet = useAppSelector(selectIsQuiet);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useAnnouncement(String(secondsLeft));

  useEffect(() => {
    scale.set(withSequence(withTiming(1.08, { duration: 120 }), withTiming(1, { duration: 500 })));
    if (!isQuiet) impactAsync(ImpactFeedbackStyle.Heavy).catch(console.warn);
  }, [isQuiet, scale, secondsLeft]);

  return (
    <Animated.View
      role="timer"
      aria-live="assertive"
      aria-label={`${secondsLeft} seconds left`}
      style={[styles.dial, { backgroundColor: color }, pulseStyle]}
    >
      <AppText variant="display" tone="onFill" allowFontScaling={false} style={styles.digit}>
        {secondsLeft}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dial: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 220,
    height: 220,
    marginVertical: 10,
    borderRadius: 110,
  },
  digit: { fontSize: 132, fontVariant: ['tabular-nums'] },
});
