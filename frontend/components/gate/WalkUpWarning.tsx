import { daysBetween } from '@estate-pass/contract';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import { dotted } from '@/components/ui/Layout';
import { useT, useZone } from '@/hooks/useWording';
import { serverNow } from '@/services/clock';
import { expectedList, insideList, logList, useGateLists } from '@/stores/gate-lists';
import { visitorName } from '@/stores/names';
import { looksLike } from './look-alikes';

/** Goes by what this gate may know: its own passes, its log, and every gate's walk-ups. */
export function WalkUpWarning<Values extends { visitor_name: string; plate: string }>({
  control,
}: {
  control: Control<Values>;
}): ReactElement | null {
  const t = useT();
  const zone = useZone();
  const isTyped = looksLike(useWatch({ control }) as Values);
  const passes = expectedList.use((list) => list.items);
  const events = logList.use((list) => list.items);
  const earlier = useGateLists(({ copy }) => copy.turnedAway);
  const visits = insideList.use((list) => list.items);
  const isToday = (at: string): boolean => daysBetween(Date.parse(at), serverNow(), zone) === 0;

  const suspects = [
    ['denied', passes.filter(({ status }) => status === 'denied')],
    [
      'turnedAway',
      [...events, ...earlier].filter(({ turned_away, at }) => turned_away && isToday(at)),
    ],
    ['inside', visits],
  ] as const;
  for (const [kind, parties] of suspects) {
    const party = parties.find(isTyped);
    if (!party) continue;
    const unit = t('common.unit', { label: party.unit_label });
    return (
      <Banner
        tone={kind === 'inside' ? 'wait' : 'stop'}
        text={t(`gate.warning.${kind}`)}
        detail={dotted(visitorName(party), unit, party.plate)}
        live
      />
    );
  }
  return null;
}
