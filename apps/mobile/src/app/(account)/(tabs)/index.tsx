export { LogScreen as default } from '@/features/lifts/log/log-screen';
