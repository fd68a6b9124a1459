export { NameScreen as default } from '@/features/profile/edit-screens';
