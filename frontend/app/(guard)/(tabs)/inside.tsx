export { InsideScreen as default } from '@/components/gate/InsideScreen';
