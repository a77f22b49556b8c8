import { useState, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Banner } from '@/components/ui/Banner';
import { Touchable } from '@/components/ui/Touchable';
import { useDates, useT } from '@/hooks/useWording';
import type { Failure } from '@/services/api';
import { useSession } from '@/stores/session';
import { dismissCorrections, isCorrection, useWrites } from '@/stores/writes';

interface Freshness {
  loadedAt?: number | null;
  failure?: Failure | null;
}

export function useIsOffline(failure?: Failure | null): boolean {
  return useSession((session) => !session.online) || failure?.code === 'no_connection';
}

function useOfflineText({ loadedAt, failure }: Freshness): string | null {
  const t = useT();
  const dates = useDates();
  if (!useIsOffline(failure)) return null;
  return loadedAt
    ? t('common.offlineSince', { time: dates.moment(loadedAt) })
    : t('common.offline');
}

const OFFLINE = { tone: 'wait', icon: 'cloud-offline', live: true } as const;
const SAVED = { tone: 'go', icon: 'checkmark-circle', live: true } as const;

export function OfflineBar(): ReactElement | null {
  const text = useOfflineText({});
  return text ? <Banner {...OFFLINE} text={text} /> : null;
}

/**
 * The Offline bar, and corrections of an earlier "not saved", in one banner. A tap unfolds what it
 * has no room for, and the next dismisses the corrections.
 */
export function Notices(freshness: Freshness): ReactElement | null {
  const t = useT();
  const offline = useOfflineText(freshness);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const corrections = useWrites(
    useShallow((writes) =>
      Object.values(writes)
        .filter(isCorrection)
        .map(({ summary }) => t('gate.savedAfterAll', { what: summary }))
        .reverse(),
    ),
  );
  if (corrections.length === 0) return offline ? <Banner {...OFFLINE} text={offline} /> : null;

  const [first = '', ...rest] = offline ? [offline, ...corrections] : corrections;
  const isFolded = rest.length > 0 && !isUnfolded;
  function press(): void {
    setIsUnfolded(isFolded);
    if (!isFolded) dismissCorrections();
  }
  return (
    <Touchable onPress={press} accessibilityHint={isFolded ? undefined : t('common.tapToDismiss')}>
      <Banner
        {...(offline ? OFFLINE : SAVED)}
        text={isFolded ? `${first} (+${rest.length})` : first}
        detail={isFolded ? undefined : rest.join('\n')}
        endIcon={isFolded ? 'chevron-down' : 'close'}
      />
    </Touchable>
  );
}
