export { CorrectionsScreen as default } from '../../../features/settings';
