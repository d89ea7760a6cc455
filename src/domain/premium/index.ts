export * from './entitlement-cache';
export * from './format-price';
export * from './offerings';
