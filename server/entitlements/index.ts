export { parseEntitlementConfig } from './config';
export { type EntitlementOptions, registerEntitlementRoutes } from './routes';
