import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Card } from './Layout';
import { Touchable } from './Touchable';

export function LinkCard({ to, children }: { to: string; children: ReactNode }): ReactElement {
  return (
    <Touchable onPress={() => router.navigate(to)}>
      <Card>{children}</Card>
    </Touchable>
  );
}
