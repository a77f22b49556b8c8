export { RequestScreen as default } from '@/components/unit/RecordScreens';
