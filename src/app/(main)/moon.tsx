export { MoonScreen as default } from '../../features/moon';
