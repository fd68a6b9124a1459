export { RecordsScreen as default } from '@/features/progress/records-screen';
