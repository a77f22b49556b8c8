export { EditPassScreen as default } from '@/components/passes/PassFormScreen';
