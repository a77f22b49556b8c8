export { NoteScreen as default } from '@/components/gate/NoteScreen';
