import type { ReplyOf } from '@estate-pass/contract';
import { useEffect } from 'react';
import { create } from 'zustand';
import { request, type Failure } from '@/services/api';
import { holdsAccountData } from './account-data';

type RecordRoute = 'readPass' | 'readMember' | 'readClaim' | 'readRequest';

export interface RecordState<Value> {
  value?: Value;
  failure?: Failure;
}

/** The records that detail screens have open, by id. */
const useRecords = create<Record<string, RecordState<unknown>>>(() => ({}));
const watchers = new Set<{ name: RecordRoute; id: string }>();
const versions = new Map<string, number>();

holdsAccountData({ reset: () => useRecords.setState({}, true) });

function nextVersion(id: string): number {
  const version = (versions.get(id) ?? 0) + 1;
  versions.set(id, version);
  return version;
}

export function putRecord(value: { id: string }): void {
  nextVersion(value.id);
  useRecords.setState({ [value.id]: { value } });
}

async function load(name: RecordRoute, id: string): Promise<void> {
  const version = nextVersion(id);
  const outcome = await request(name, { id });
  // A slow reply must not undo a newer one.
  if (versions.get(id) !== version) return;
  if (outcome.ok) return putRecord(outcome.value);
  const { failure } = outcome;
  const value = failure.code === 'not_found' ? undefined : useRecords.getState()[id]?.value;
  useRecords.setState({ [id]: { value, failure } });
}

export async function refreshRecords(): Promise<void> {
  await Promise.all([...watchers].map(({ name, id }) => load(name, id)));
}

/** `listed` is the record's row in a cached list, which stands in while loading and offline. */
export function useRecord<Name extends RecordRoute>(
  name: Name,
  id: string,
  listed?: ReplyOf<Name>,
): RecordState<ReplyOf<Name>> {
  useEffect(() => {
    const watcher = { name, id };
    watchers.add(watcher);
    void load(name, id);
    return () => {
      watchers.delete(watcher);
      if (![...watchers].some((other) => other.id === id)) useRecords.setState({ [id]: {} });
    };
  }, [name, id]);
  const { value, failure } = (useRecords((records) => records[id]) ?? {}) as RecordState<
    ReplyOf<Name>
  >;
  return { value: value ?? (failure?.code === 'not_found' ? undefined : listed), failure };
}
