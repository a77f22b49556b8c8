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

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  option: {
    minHeight: size.target,
    maxWidth: '100%',
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});

export function Choices<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const theme = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              layout.row,
              styles.option,
              { backgroundColor: theme.card, borderColor: chosen ? theme.accent : theme.hairline },
            ]}
          >
            <Icon
              name={chosen ? 'radio-button-on' : 'radio-button-off'}
              colour={chosen ? theme.accent : theme.muted}
            />
            <Text style={layout.shrink}>{option.label}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}
