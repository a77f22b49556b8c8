import { useEffect } from 'react';
import type { HardwareKeysProps } from './HardwareKeys';

const isForAField = ({ target }: Event): boolean =>
  target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;

export function HardwareKeys({ onText, onDelete }: HardwareKeysProps): null {
  useEffect(() => {
    function onKey(event: KeyboardEvent): void {
      const { key, code, shiftKey } = event;
      if (isForAField(event) || event.ctrlKey || event.metaKey || event.altKey) return;
      if (key === 'Backspace') return onDelete();
      // On a French keyboard, the number row gives digits only with Shift.
      const rowDigit = shiftKey ? undefined : /^Digit(\d)$/.exec(code)?.[1];
      if (!event.repeat && (rowDigit || key.length === 1)) onText(rowDigit ?? key);
    }
    function onPaste(event: ClipboardEvent): void {
      if (!isForAField(event)) onText(event.clipboardData?.getData('text') ?? '');
    }
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    addEventListener('keydown', onKey, options);
    addEventListener('paste', onPaste, options);
    return () => listening.abort();
  }, [onText, onDelete]);
  return null;
}
