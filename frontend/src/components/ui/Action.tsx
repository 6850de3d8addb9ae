import { StyleSheet } from 'react-native';
import { color, outlined, radius, space, tones, type Tone } from '@/constants/tokens';
import { Glyph, type GlyphName } from './Glyph';
import { Label } from './Label';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  label: string;
  icon?: GlyphName;
  tone?: Tone;
  look?: 'filled' | 'outlined' | 'bare';
  /** Shows the icon alone; the label is still read out. */
  iconOnly?: boolean;
}

/** The app's button. */
export function Action({ label, icon, tone = 'action', look = 'outlined', iconOnly, style, ...tappable }: Props) {
  const { ink } = tones[tone];
  const content = look === 'filled' ? color.page : ink;
  const frame = {
    filled: { backgroundColor: ink },
    outlined: [outlined, tone !== 'plain' && { borderColor: ink }],
    bare: styles.bare,
  }[look];
  return (
    <Tappable aria-label={label} {...tappable} style={[styles.action, frame, iconOnly && styles.iconOnly, style]}>
      {icon && <Glyph name={icon} color={content} size={iconOnly ? 18 : 16} />}
      {!iconOnly && (
        <Label variant="control" style={[styles.label, { color: content }]}>
          {label}
        </Label>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  bare: { paddingHorizontal: space.sm },
  iconOnly: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
