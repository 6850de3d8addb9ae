import { StyleSheet, View, type ViewProps } from 'react-native';
import { outlined, radius, space } from '@/constants/tokens';
import { Label } from './Label';

interface RowProps extends ViewProps {
  gap?: number;
  wrap?: boolean;
}

export function Row({ gap = space.sm, wrap, style, ...view }: RowProps) {
  return <View {...view} style={[styles.row, { gap }, wrap && styles.wrap, style]} />;
}

/** Takes the width that its row has left, and lets text inside it wrap or shorten. */
export function Fill({ style, ...view }: ViewProps) {
  return <View {...view} style={[styles.fill, style]} />;
}

export function Panel({ title, style, children, ...view }: ViewProps & { title?: string }) {
  return (
    <View {...view} style={[styles.panel, style]}>
      {title && (
        <Label variant="lead" role="heading">
          {title}
        </Label>
      )}
      {children}
    </View>
  );
}

export const listRowStyle = {
  ...outlined,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.md,
  minHeight: 64,
  paddingHorizontal: space.md,
  paddingVertical: space.sm,
  borderRadius: radius.control,
} as const;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
  panel: { ...outlined, borderRadius: radius.card, padding: space.lg, gap: space.md },
});
