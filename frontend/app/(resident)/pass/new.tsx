export { PassForm as default } from '@/components/passes/PassFormScreen';
