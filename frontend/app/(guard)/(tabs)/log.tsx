export { LogScreen as default } from '@/components/gate/LogScreen';
