export * from './agenda-items';
export * from './geometry';
export * from './image-plan';
export type * from './layout-items';
export * from './text-direction';
export * from './wallpaper-config';
export * from './wallpaper-content';
export * from './wallpaper-layout';
