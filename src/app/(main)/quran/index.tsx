export { ContentsScreen as default } from '../../../features/quran';
