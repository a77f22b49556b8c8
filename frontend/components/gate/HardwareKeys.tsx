import { useRef, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

export interface HardwareKeysProps {
  isPadOpen: boolean;
  onText(text: string): void;
  onDelete(): void;
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});

/** A phone sends keys only to a focused field. This one opens no keyboard, and only its additions count. */
export function HardwareKeys({ isPadOpen, onText, onDelete }: HardwareKeysProps): ReactElement {
  const heard = useRef('');
  function onChange(text: string): void {
    const before = heard.current;
    heard.current = text;
    if (text.length < before.length) onDelete();
    else onText(text.slice(before.length));
  }
  return (
    <TextInput
      testID="hardware-keys"
      onChangeText={onChange}
      autoFocus={isPadOpen}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      autoComplete="off"
      autoCorrect={false}
      aria-hidden
      pointerEvents="none"
      style={styles.unseen}
    />
  );
}
