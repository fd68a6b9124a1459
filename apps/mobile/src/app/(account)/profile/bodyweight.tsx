export { BodyweightScreen as default } from '@/features/profile/edit-screens';
