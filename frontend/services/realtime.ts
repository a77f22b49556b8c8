import {
  REALTIME_EVENTS,
  SECOND,
  type RealtimeEvent,
  type RealtimePayload,
} from '@estate-pass/contract';
import { io } from 'socket.io-client';
import { serverUrl } from './server-address';

export interface RealtimeListener {
  onEvent(event: RealtimeEvent, payload: RealtimePayload): void;
  /** The link came up or went down. Either way, events may have been missed. */
  onLinkChange(): void;
}

export interface RealtimeLink {
  isUp(): boolean;
  /** Socket.IO retries a broken link by itself, but not one that the server closed or refused. */
  revive(): void;
  close(): void;
}

export function openRealtime(token: string, listener: RealtimeListener): RealtimeLink {
  // WebSocket only: long polling would need sticky sessions in front of two servers.
  const socket = io(serverUrl(), {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: SECOND / 2,
    reconnectionDelayMax: 10 * SECOND,
    timeout: 10 * SECOND,
  });
  for (const event of REALTIME_EVENTS) {
    socket.on(event, (payload: RealtimePayload) => listener.onEvent(event, payload));
  }
  socket.on('connect', listener.onLinkChange).on('disconnect', listener.onLinkChange);
  return {
    isUp: () => socket.connected,
    revive: () => void (socket.active || socket.connect()),
    close: () => void socket.off().disconnect(),
  };
}
