export { StudioCard } from './studio-card';
export { StudioScreen } from './studio-screen';
