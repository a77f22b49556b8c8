import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, size, space } from '@/theme/tokens';
import { Icon } from './Icon';
import { layout } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

const ICONS = {
  radio: ['radio-button-off', 'radio-button-on'],
  checkbox: ['square-outline', 'checkbox'],
} as const;

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  option: {
    minHeight: size.target,
    maxWidth: '100%',
    paddingHorizontal: space.inset,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});

function Option({
  role,
  label,
  chosen,
  onPress,
}: {
  role: keyof typeof ICONS;
  label: string;
  chosen: boolean;
  onPress(): void;
}): ReactElement {
  const theme = useTheme();
  const look = { backgroundColor: theme.card, borderColor: chosen ? theme.accent : theme.hairline };
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={chosen}
      onPress={onPress}
      style={[layout.row, styles.option, look]}
    >
      <Icon name={ICONS[role][chosen ? 1 : 0]} colour={chosen ? theme.accent : theme.muted} />
      <Text style={layout.shrink}>{label}</Text>
    </Touchable>
  );
}

export function Toggle({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}): ReactElement {
  return <Option role="checkbox" label={label} chosen={value} onPress={() => onChange(!value)} />;
}

export function Choices<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Option
          key={option.value}
          role="radio"
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
