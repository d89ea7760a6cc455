export { MethodScreen as default } from '../features/settings';
