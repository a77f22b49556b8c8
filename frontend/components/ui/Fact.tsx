import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  value: string | number | null | undefined;
  large?: boolean;
}

/** A label over its value. With no value it shows nothing. */
export function Fact({ label, value, large }: Props): ReactElement | null {
  if (value === null || value === undefined) return null;
  return (
    <View style={layout.shrink}>
      <Text variant="label">{label}</Text>
      <Text variant={large ? 'figure' : 'title'} figures={large} selectable>
        {value}
      </Text>
    </View>
  );
}
