import { datesFor, i18n, UTC, type Language, type WallTime } from '@estate-pass/contract';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import { useInputStyle } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { serverNow } from '@/services/clock';

export interface WallTimeInputProps {
  label: string;
  value: WallTime;
  invalid: boolean;
  onChange(value: WallTime): void;
}

/** The picker runs in UTC as a bare clock face, so the phone's own zone can shift nothing. */
export function WallTimeInput({
  label,
  value,
  invalid,
  onChange,
}: WallTimeInputProps): ReactElement {
  const frame = useInputStyle(invalid) as ViewStyle;
  const face = new Date(`${value}Z`);
  const picker = { timeZoneName: 'UTC', value: face };
  const choose = (_event: unknown, chosen: Date): void =>
    onChange(chosen.toISOString().slice(0, 16));

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        mode="datetime"
        locale={i18n.language}
        accessibilityLabel={label}
        onValueChange={choose}
        style={{ alignSelf: 'flex-start' }}
      />
    );
  }

  const open = (): void =>
    DateTimePickerAndroid.open({
      ...picker,
      mode: 'date',
      onValueChange: (_event, day) =>
        DateTimePickerAndroid.open({
          ...picker,
          value: day,
          mode: 'time',
          is24Hour: true,
          onValueChange: choose,
        }),
    });
  const dates = datesFor(i18n.language as Language, UTC, serverNow);
  const shown = `${dates.date(face.getTime())} ${dates.time(face.getTime())}`;
  return (
    <Touchable
      aria-label={`${label}, ${shown}`}
      onPress={open}
      style={[frame, { justifyContent: 'center' }]}
    >
      <Text>{shown}</Text>
    </Touchable>
  );
}
