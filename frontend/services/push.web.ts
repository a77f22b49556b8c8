export { inAppPush as push } from './push-in-app';
