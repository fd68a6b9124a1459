export { NewSetScreen as default } from '@/features/lifts/form/new-set-screen';
