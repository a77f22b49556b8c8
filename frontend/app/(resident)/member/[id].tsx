export { EditMemberScreen as default } from '@/components/household/MemberScreen';
