import type { CityTable } from '../domain/cities';

// Metro evaluates a module at its first `require`, so none of these files is read at start-up.

export function loadCityTable(): CityTable {
  return require('../../assets/data/cities.json') as CityTable;
}
