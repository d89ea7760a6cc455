export { KhatmaScreen as default } from '../../../features/quran';
