export { ArQiblaScreen as default } from '../../features/ar-qibla';
