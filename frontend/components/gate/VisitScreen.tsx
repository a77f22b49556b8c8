import { toWallTime, type Checked, type Visit } from '@estate-pass/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormScreen } from '@/components/form/FormScreen';
import { TimeField } from '@/components/form/TimeField';
import { goBack, ScrollScreen } from '@/components/shell/Screen';
import { Banner } from '@/components/ui/Banner';
import { Choices } from '@/components/ui/Choices';
import { Card } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useT, useZone } from '@/hooks/useWording';
import { serverNow } from '@/services/clock';
import { checkOut, exitSummary } from '@/stores/gate';
import { insideList } from '@/stores/gate-lists';
import { visitorName } from '@/stores/names';
import { checkEarlierTime } from './backdating';
import { VisitDetails } from './InsideRow';

function EarlierExitForm({ visit }: { visit: Visit }): ReactElement {
  const t = useT();
  const zone = useZone();
  const form = useCheckedForm({
    defaults: { how: 'earlier', happened_at: toWallTime(serverNow(), zone) },
    check: ({ how, happened_at }): Checked<string | undefined> =>
      how === 'unseen'
        ? { ok: true, value: undefined }
        : checkEarlierTime(happened_at, zone, visit.entered_at),
    send: (happened_at, { draft }) =>
      checkOut(
        { visit_id: visit.id, happened_at, unseen: !happened_at },
        { ...draft, summary: exitSummary(visit) },
      ),
    onSaved: goBack,
  });
  const { field: how } = useController({ control: form.control, name: 'how' });
  const title = t('gate.checkOut');
  return (
    <FormScreen title={title} form={{ ...form, hasUnsavedText: false }} action={title}>
      <Card>
        <Text variant="heading">{visitorName(visit)}</Text>
        <VisitDetails visit={visit} />
      </Card>
      <Choices
        label={title}
        options={[
          { value: 'earlier', label: t('gate.leftEarlier') },
          { value: 'unseen', label: t('event.unseen') },
        ]}
        value={how.value}
        onChange={how.onChange}
      />
      {how.value === 'unseen' ? (
        <Text muted>{t('gate.unseenHint')}</Text>
      ) : (
        <TimeField form={form} name="happened_at" hint={t('gate.afterwardsHint')} />
      )}
    </FormScreen>
  );
}

/** Checks out a party that did not leave just now. */
export function VisitScreen(): ReactElement {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const listed = insideList.use((list) => list.items.find((visit) => visit.id === id));
  // The party leaves the list before the form has closed.
  const [visit, setVisit] = useState(listed);
  if (listed && listed !== visit) setVisit(listed);
  return visit ? (
    <EarlierExitForm visit={visit} />
  ) : (
    <ScrollScreen title={t('gate.checkOut')} back>
      <Banner tone="info" text={t('error.not_inside')} />
    </ScrollScreen>
  );
}
