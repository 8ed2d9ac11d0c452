export { ReminderScreen as default } from '@/screens/settings/reminder-screen';
