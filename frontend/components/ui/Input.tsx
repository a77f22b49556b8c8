import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps, type TextStyle } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, size, space, typeScale } from '@/theme/tokens';
import { Icon } from './Icon';

export interface InputProps extends TextInputProps {
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  glass: {
    position: 'absolute',
    left: space.inset,
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

export function useInputStyle(invalid?: boolean): TextStyle {
  const theme = useTheme();
  return {
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    minHeight: size.target,
    paddingHorizontal: space.inset,
    paddingVertical: space.s,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: invalid ? theme.tones.stop.ink : theme.muted,
    backgroundColor: theme.card,
    color: theme.text,
  };
}

export function Input({ invalid, style, ...props }: InputProps): ReactElement {
  return (
    <TextInput
      placeholderTextColor={useTheme().muted}
      aria-invalid={invalid}
      style={[useInputStyle(invalid), props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

export function SearchInput({ label, ...props }: InputProps & { label: string }): ReactElement {
  return (
    <View>
      <Input
        aria-label={label}
        placeholder={label}
        inputMode="search"
        autoCorrect={false}
        style={{ paddingLeft: space.xl + space.s }}
        {...props}
      />
      <View style={styles.glass}>
        <Icon name="search" colour={useTheme().muted} />
      </View>
    </View>
  );
}
