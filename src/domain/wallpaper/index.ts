export * from './image-digest';
export * from './wallpaper-config';
