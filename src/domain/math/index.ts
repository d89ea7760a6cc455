export * from './arithmetic';
export * from './array-element';
export * from './number-schemas';
