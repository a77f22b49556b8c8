import type { Server as HttpServer } from 'node:http';
import { SECOND } from '@estate-pass/contract';
import { Server, type Socket } from 'socket.io';
import { authenticate, liveSessions } from '../accounts/queries/sessions';
import type { Platform } from '../platform/platform';
import type { Household, Signal } from '../platform/signals';
import { inBatches } from '../support/batches';
import { Refusal } from '../support/refusal';
import { inLine, standInLine } from '../support/turns';
import { pushArrival, type PushService } from './push';

interface Membership {
  tokenHash: string;
  room: string;
  /** A guard also hears that another gate's count of who is inside has changed. */
  sharedRooms: string[];
}

export interface Realtime {
  catchUp(): Promise<void>;
  dropAll(): void;
  close(): Promise<void>;
}

const GATHERING_TIME = 50;

const householdRoom = ({ unit_id, tenancy }: Household): string => `unit:${unit_id}:${tenancy}`;

const roomOf = (account: Household & { gate_id: string | null }): string =>
  account.gate_id ? `gate:${account.gate_id}` : householdRoom(account);

const membershipOf = (socket: Socket): Membership => socket.data as Membership;

async function dropStaleSockets(platform: Platform, sockets: Socket[]): Promise<void> {
  for (const batch of inBatches(sockets, 100)) {
    await standInLine();
    const sessions = await platform.read((work) =>
      liveSessions(work)
        .clearSelect()
        .select(['sessions.token_hash', 'accounts.unit_id', 'accounts.tenancy', 'accounts.gate_id'])
        .where(
          'sessions.token_hash',
          'in',
          batch.map((socket) => membershipOf(socket).tokenHash),
        )
        .execute(),
    );
    const rooms = new Map(sessions.map((session) => [session.token_hash, roomOf(session)]));
    for (const socket of batch) {
      if (rooms.get(membershipOf(socket).tokenHash) !== membershipOf(socket).room)
        socket.disconnect(true);
    }
  }
}

async function relayWaitingSignals(platform: Platform): Promise<void> {
  const waiting = await platform.read(({ db }) =>
    db.selectFrom('waiting_signals').select('signal').limit(1).execute(),
  );
  if (waiting.length === 0) return;
  await platform.write(async (work) => {
    const taken = await work.db.deleteFrom('waiting_signals').returning('signal').execute();
    for (const { signal } of taken) work.announce(JSON.parse(signal) as Signal);
  });
}

export async function attachRealtime(
  server: HttpServer,
  platform: Platform,
  push: PushService,
  report: (error: unknown) => void,
): Promise<Realtime> {
  const io = new Server(server, {
    serveClient: false,
    // Short, so that a phone notices a dead link and shows the Offline bar.
    pingInterval: 10 * SECOND,
    pingTimeout: 8 * SECOND,
    maxHttpBufferSize: 4096,
  });
  const unlink = await platform.database.linkServers(io, report);

  io.use((socket, next) => {
    const { token } = socket.handshake.auth as { token?: unknown };
    const given = typeof token === 'string' ? token : undefined;
    inLine(() => platform.read((work) => authenticate(work, given, 'app'))).then(
      (actor) => {
        socket.data = {
          tokenHash: actor.token_hash,
          room: roomOf(actor),
          sharedRooms: actor.gate_id ? [`gates:${actor.community_id}`] : [],
        } satisfies Membership;
        next();
      },
      (error: unknown) => next(new Error(error instanceof Refusal ? error.code : 'unavailable')),
    );
  });
  io.on('connection', (socket) => {
    const { room, sharedRooms } = membershipOf(socket);
    void socket.join([room, ...sharedRooms]);
  });

  // Cars that are let in together tell the other gates once, which spares a message between servers.
  const gathering = new Map<string, NodeJS.Timeout>();
  function tellOtherGates(communityId: string, rooms: string[]): void {
    const ownGate = rooms.find((room) => room.startsWith('gate:'));
    const key = `${communityId} ${ownGate}`;
    function tell(): void {
      gathering.delete(key);
      io.to(`gates:${communityId}`).except(rooms).emit('lists:changed', {});
    }
    // A gate's own pass changes only a count elsewhere, and that can wait.
    if (!gathering.has(key)) gathering.set(key, setTimeout(tell, ownGate ? GATHERING_TIME : 0));
  }

  platform.deliver = ({ event, household, gateIds = [], passId, otherGatesOf }) => {
    const rooms = gateIds.map((id) => `gate:${id}`);
    if (household) rooms.push(householdRoom(household));
    // With no room, Socket.IO would send to everyone.
    if (rooms.length > 0) io.to(rooms).emit(event, { pass_id: passId });
    if (otherGatesOf) tellOtherGates(otherGatesOf, rooms);
    if (event === 'pass:arrived' && household && passId) {
      platform.read((work) => pushArrival(work, push, household, passId)).catch(report);
    }
  };

  return {
    async catchUp() {
      await dropStaleSockets(platform, [...io.sockets.sockets.values()]);
      await relayWaitingSignals(platform);
    },
    // Closing the transport, unlike a disconnect, makes phones reconnect by themselves.
    dropAll: () => void io.engine.close(),
    async close() {
      gathering.forEach((timer) => clearTimeout(timer));
      await io.sockets.adapter.close();
      unlink();
    },
  };
}
