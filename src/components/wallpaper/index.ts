export { BACKGROUND_SHADES } from './backgrounds';
export * from './compose-wallpaper';
export * from './draw-wallpaper';
export * from './render-wallpaper';
export type * from './wallpaper-inputs';
export { loadWallpaperFonts, type WallpaperFonts } from './wallpaper-text';
