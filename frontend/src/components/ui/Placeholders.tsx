import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, space, tones, TOUCH_SIZE } from '@/constants/tokens';
import { Action } from './Action';
import { Glyph, type GlyphName } from './Glyph';
import { Label } from './Label';
import { Panel } from './Layout';

export function LoadingBlock({ label, height }: { label: string; height: number }) {
  return (
    <Panel accessible role="progressbar" aria-label={label} style={{ height }}>
      {(['50%', '100%', '100%', '70%'] as const).map((width, line) => (
        <View key={line} style={[styles.bar, { width, height: line ? 13 : 18 }]} />
      ))}
    </Panel>
  );
}

interface Words {
  title: string;
  detail: string;
}

export function NothingHere({ icon, title, detail, children }: Words & { icon: GlyphName; children?: ReactNode }) {
  return (
    <Panel style={styles.nothing}>
      <View style={styles.circle}>
        <Glyph name={icon} color={color.action} size={20} />
      </View>
      <Label variant="lead" role="heading" style={styles.centred}>
        {title}
      </Label>
      <Label tone="muted" style={styles.centred}>
        {detail}
      </Label>
      {children}
    </Panel>
  );
}

export function FailurePanel({ title, detail, onRetry, disabled }: Words & { onRetry?(): void; disabled?: boolean }) {
  return (
    <Panel role="alert" style={styles.failure}>
      <Label variant="strong" tone="falling">
        {title}
      </Label>
      <Label tone="muted">{detail}</Label>
      {onRetry && (
        <Action label="Retry" icon="retry" tone="falling" onPress={onRetry} disabled={disabled} style={styles.retry} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.round, backgroundColor: color.raised },
  nothing: { alignItems: 'center', padding: space.xl },
  circle: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: tones.action.tint,
  },
  centred: { textAlign: 'center' },
  failure: { gap: space.xs, padding: space.md, borderColor: `${color.falling}80` },
  retry: { alignSelf: 'flex-start', marginTop: space.sm },
});
