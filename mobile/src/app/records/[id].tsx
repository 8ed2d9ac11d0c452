export { CurveScreen as default } from '@/screens/progress/curve-screen';
