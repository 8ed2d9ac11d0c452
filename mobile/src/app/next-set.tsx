export { NextSetScreen as default } from '@/screens/lock-screen/next-set-screen';
