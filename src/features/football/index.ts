export * from './fixture-screen';
export * from './football-screen';
export * from './football-tile';
