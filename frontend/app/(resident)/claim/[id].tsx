export { ClaimScreen as default } from '@/components/unit/RecordScreens';
