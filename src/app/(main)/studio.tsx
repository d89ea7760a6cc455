export { StudioScreen as default } from '../../features/wallpaper';
