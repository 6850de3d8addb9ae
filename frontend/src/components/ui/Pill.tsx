import { StyleSheet, View } from 'react-native';
import { color, radius, space, tones, type Tone } from '@/constants/tokens';
import { Label } from './Label';

export function Pill({
  text,
  tone = 'muted',
  dot,
  testID,
}: {
  text: string;
  tone?: Tone;
  dot?: boolean;
  testID?: string;
}) {
  const { ink, tint } = tones[tone];
  return (
    <View
      testID={testID}
      style={[styles.pill, { backgroundColor: tint, borderColor: tone === 'muted' ? color.outline : ink }]}
    >
      {dot && <View testID="dot" style={[styles.dot, { backgroundColor: ink }]} />}
      <Label variant="caption" tone={tone} style={styles.text}>
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
  text: { flexShrink: 1 },
});
