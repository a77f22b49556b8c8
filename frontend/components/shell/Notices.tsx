import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Banner } from '@/components/ui/Banner';
import { Touchable } from '@/components/ui/Touchable';
import { useDates, useT } from '@/hooks/useWording';
import type { Failure } from '@/services/api';
import { useSession } from '@/stores/session';
import { dismissWrite, useWrites } from '@/stores/writes';

interface Freshness {
  loadedAt?: number | null;
  failure?: Failure | null;
}

export function useIsOffline(failure?: Failure | null): boolean {
  return useSession((session) => !session.online) || failure?.code === 'no_connection';
}

export function OfflineBar({ loadedAt, failure }: Freshness): ReactElement | null {
  const t = useT();
  const dates = useDates();
  if (!useIsOffline(failure)) return null;
  const text = loadedAt
    ? t('common.offlineSince', { time: dates.moment(loadedAt) })
    : t('common.offline');
  return <Banner tone="wait" icon="cloud-offline" text={text} live />;
}

/** Corrects an earlier "not saved". Each stays until it is tapped. */
export function SavedAfterAll(): ReactElement {
  const t = useT();
  const ids = useWrites(
    useShallow((writes) =>
      Object.keys(writes).filter(
        (id) => writes[id]?.stage === 'saved_after_all' && !writes[id].dismissed,
      ),
    ),
  );
  return (
    <>
      {ids.map((id) => (
        <Touchable key={id} onPress={() => dismissWrite(id)}>
          <Banner
            tone="go"
            icon="checkmark-circle"
            text={t('gate.savedAfterAll', { what: useWrites.getState()[id]?.summary })}
            detail={t('common.tapToDismiss')}
            live
          />
        </Touchable>
      ))}
    </>
  );
}
