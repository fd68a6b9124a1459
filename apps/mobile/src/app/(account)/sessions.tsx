export { SessionsScreen as default } from '@/features/lifts/log/sessions-screen';
