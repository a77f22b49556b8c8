export { ExpectedScreen as default } from '@/components/gate/ExpectedScreen';
