export { WalkUpScreen as default } from '@/components/gate/WalkUpScreen';
