export { NextOccasionCard, OccasionsTile } from './next-occasion';
export { OccasionRow } from './occasion-row';
export { OccasionsScreen } from './occasions-screen';
