export * from './entitlement-cache';
export * from './offerings';
