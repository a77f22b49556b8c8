import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Touchable({ style, ...props }: Props): ReactElement {
  const { reduceMotion } = useTheme();
  const pressedLook = { opacity: 0.8, transform: [{ scale: reduceMotion ? 1 : 0.98 }] };
  return (
    <Pressable role="button" style={({ pressed }) => [style, pressed && pressedLook]} {...props} />
  );
}
