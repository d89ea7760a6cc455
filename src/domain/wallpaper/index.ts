export * from './wallpaper-config';
