export { CitySearchScreen } from './city-search-screen';
export { LocationScreen } from './location-screen';
export { PositionFailureBanner } from './position-failure-banner';
export { useAutomaticLocation } from './use-automatic-location';
