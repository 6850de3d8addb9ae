import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_SIZE } from '@/constants/tokens';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const THUMB = { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE };

/** Large enough for a thumb, and shows when it is pressed or disabled. */
export function Tappable({ style, disabled, ...pressable }: TappableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressable}
      style={({ pressed }) => [THUMB, style, { opacity: disabled ? 0.5 : pressed ? 0.76 : 1 }]}
    />
  );
}
