export * from './activate-language';
export * from './formatter';
export * from './language-provider';
export * from './method-names';
export * from './occasion-names';
export * from './prayer-names';
export * from './use-city-name';
