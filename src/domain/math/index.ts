export * from './arithmetic';
export * from './array-element';
