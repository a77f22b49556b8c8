import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useT } from '@/hooks/useWording';
import { device } from '@/services/device';
import { deleteDigit, enterDigits, pastePin } from '@/stores/check-in';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, size, space } from '@/theme/tokens';

const styles = StyleSheet.create({
  pad: { gap: space.xs, paddingTop: space.xs },
  row: { flexDirection: 'row', gap: space.xs },
  key: {
    flex: 1,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
});

function Key({
  label,
  onPress,
  children,
}: {
  label: string;
  onPress(): void;
  children: ReactNode;
}): ReactElement {
  const { card, hairline } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => (onPress(), device.tick())}
      style={[styles.key, { backgroundColor: card, borderColor: hairline }]}
    >
      {children}
    </Touchable>
  );
}

const digitKey = (digit: string): ReactElement => (
  <Key key={digit} label={digit} onPress={() => enterDigits(digit)}>
    <Text variant="figure" figures maxFontSizeMultiplier={1.3}>
      {digit}
    </Text>
  </Key>
);

export const NumberPad = memo(function NumberPad(): ReactElement {
  const t = useT();
  const { text, accent } = useTheme();
  return (
    <View testID="number-pad" style={[layout.page, styles.pad]}>
      {['123', '456', '789'].map((row) => (
        <View key={row} style={styles.row}>
          {[...row].map(digitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Key label={t('gate.paste')} onPress={pastePin}>
          <Text variant="smallButton" colour={accent} maxFontSizeMultiplier={1.3}>
            {t('gate.paste')}
          </Text>
        </Key>
        {digitKey('0')}
        <Key label={t('gate.deleteDigit')} onPress={deleteDigit}>
          <Icon name="backspace-outline" colour={text} size={28} />
        </Key>
      </View>
    </View>
  );
});
