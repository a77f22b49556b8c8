import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useSession } from '@/stores/session';

const HOMES = { resident: '/passes', guard: '/expected' } as const;

export default function Home(): ReactElement {
  const role = useSession((session) => session.account?.role);
  return <Redirect href={role ? HOMES[role] : '/sign-in'} />;
}
