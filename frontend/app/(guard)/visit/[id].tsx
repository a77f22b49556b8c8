export { VisitScreen as default } from '@/components/gate/VisitScreen';
