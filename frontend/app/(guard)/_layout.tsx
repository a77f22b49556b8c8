export { GateShell as default } from '@/components/gate/GateShell';

export const unstable_settings = { anchor: '(tabs)' };
