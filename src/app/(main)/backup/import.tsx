export { ImportScreen as default } from '../../../features/backup';
