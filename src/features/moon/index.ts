export { MoonCard } from './moon-card';
export { MoonScreen } from './moon-screen';
export { MoonTile } from './moon-tile';
