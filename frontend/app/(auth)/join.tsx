export { JoinScreen as default } from '@/components/auth/JoinScreen';
