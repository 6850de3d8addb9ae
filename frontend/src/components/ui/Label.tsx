import { Text, type TextProps } from 'react-native';
import { textStyles, tones, type Tone } from '@/constants/tokens';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
  /** Digits of one width, so that changing prices do not wobble and columns line up. */
  figures?: boolean;
}

const FIGURES: TextProps['style'] = { fontVariant: ['tabular-nums'] };

export function Label({ variant = 'body', tone = 'plain', figures, style, ...text }: Props) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...text}
      style={[textStyles[variant], { color: tones[tone].ink }, figures && FIGURES, style]}
    />
  );
}
