import { Stack } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '@/components/ui/Layout';
import { TapShield } from '@/components/ui/TapShield';
import { device } from '@/services/device';
import { useCheckIn } from '@/stores/check-in';
import { useConfirmation } from '@/stores/confirmation';
import { ResultForms } from './ResultForms';
import { ResultScreen } from './ResultScreen';

function Overlay({ onSettled }: { onSettled(): void }): ReactElement {
  return <ResultScreen result={useCheckIn((state) => state.result)} onSettled={onSettled} />;
}

const screens = <Stack screenOptions={{ headerShown: false }} />;

/** The guard's screens, with the result over them from the sixth digit until the next car. */
export function GateShell(): ReactElement {
  // Set a moment after the result shows, since taking every screen out of reach is slow.
  const [isCovered, setIsCovered] = useState(false);
  const [closings, setClosings] = useState(0);
  useEffect(
    () =>
      useCheckIn.subscribe(({ result }, before) => {
        if (result || !before.result) return;
        setIsCovered(false);
        setClosings((count) => count + 1);
      }),
    [],
  );
  // A saved walk-up closes its form in the same way, and Undo appears where a finger may be.
  useEffect(
    () => useConfirmation.subscribe(({ last }) => last && setClosings((count) => count + 1)),
    [],
  );

  useEffect(() => device.keepAwake(), []);

  return (
    <>
      {/* Were it collapsable, Android would rebuild the navigator each time it is hidden. */}
      <View
        collapsable={false}
        style={layout.fill}
        aria-hidden={isCovered}
        {...{ inert: isCovered }}
      >
        {screens}
      </View>
      <Overlay onSettled={() => setIsCovered(true)} />
      <ResultForms />
      {/* The second tap of a double tap must not land on the tab bar that was under the button. */}
      <TapShield after={closings} />
    </>
  );
}
