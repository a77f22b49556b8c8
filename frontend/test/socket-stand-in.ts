import { EventEmitter } from 'node:events';

// Stands in for socket.io-client, so that each test decides what the phone has heard.
const socket = Object.assign(new EventEmitter(), {
  connected: true,
  active: true,
  disconnect: () => undefined,
});
socket.off = () => socket.removeAllListeners();

export const io = () => socket;
