import { router, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { push } from '@/services/push';
import { registerForArrivals } from '@/stores/passes';

export const unstable_settings = { anchor: '(tabs)' };

export default function ResidentLayout(): ReactElement {
  useEffect(() => {
    void registerForArrivals();
    return push.onOpen((passId) => router.navigate(`/pass/${passId}`));
  }, []);
  return <Stack screenOptions={{ headerShown: false }} />;
}
