export * from './entitlement-cache';
export * from './offerings';
export * from './format-price';
