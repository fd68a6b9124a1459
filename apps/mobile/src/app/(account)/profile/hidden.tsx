export { HiddenLiftersScreen as default } from '@/features/leaderboard/hidden-lifters-screen';
