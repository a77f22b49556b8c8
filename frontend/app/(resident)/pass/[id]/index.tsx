export { PassDetailScreen as default } from '@/components/passes/PassDetailScreen';
