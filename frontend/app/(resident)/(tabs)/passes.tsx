export { PassListScreen as default } from '@/components/passes/PassListScreen';
