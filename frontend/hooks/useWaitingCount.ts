import type { GatePass } from '@estate-pass/contract';
import type { ListView } from '@/stores/list-store';

export const useWaitingCount = <Row extends GatePass>(list: ListView<Row>): number =>
  list.use(({ items }) => items.filter(({ status }) => status === 'arrived_pending').length);
