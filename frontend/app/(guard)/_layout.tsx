import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ResultScreen } from '@/components/gate/ResultScreen';

export const unstable_settings = { anchor: '(tabs)' };

export default function GuardLayout(): ReactElement {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <ResultScreen />
    </>
  );
}
