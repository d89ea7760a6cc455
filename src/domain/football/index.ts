export * from './broadcasters';
export * from './fixture-state';
export * from './match-days';
export * from './match-prayers';
export * from './teams';
