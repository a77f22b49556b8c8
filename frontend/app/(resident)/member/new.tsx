export { MemberForm as default } from '@/components/household/MemberScreen';
