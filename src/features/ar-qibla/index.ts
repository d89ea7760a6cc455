export { ArQiblaScreen } from './ar-qibla-screen';
