import { HOUR, SECOND } from '@estate-pass/contract';
import { device } from './device';
import { afterUrgentWork } from './right-of-way';

const IDLE_TIME = 10 * SECOND;

// Browsers offer it on https and on localhost only.
const workers = __DEV__
  ? undefined
  : (navigator.serviceWorker as ServiceWorkerContainer | undefined);
let isControlled = Boolean(workers?.controller);
let hasNewRelease = false;
let lastInputAt = 0;

/** A release takes over only once all of it is stored, so a download that breaks changes nothing. */
export function lookForRelease(): void {
  void afterUrgentWork()
    .then(async () => (await workers?.register('/sw.js'))?.update())
    .catch(() => undefined);
}

workers?.addEventListener('controllerchange', () => {
  hasNewRelease = isControlled;
  isControlled = true;
});
for (const input of ['pointerdown', 'keydown', 'wheel']) {
  addEventListener(input, () => (lastInputAt = Date.now()), { capture: true, passive: true });
}
lookForRelease();
setInterval(lookForRelease, HOUR);

/** Asks `mayRestart` until the function that it gives is called. */
export function switchReleaseWhenIdle(mayRestart: () => boolean): () => void {
  const timer = setInterval(() => {
    if (hasNewRelease && Date.now() - lastInputAt > IDLE_TIME && mayRestart()) device.restart();
  }, SECOND);
  return () => clearInterval(timer);
}
