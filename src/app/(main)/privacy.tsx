export { PrivacyScreen as default } from '../../features/premium';
