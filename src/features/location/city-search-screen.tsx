import { useLingui } from '@lingui/react/macro';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { memo, type ReactNode } from 'react';

import {
  type City,
  createManualLocation,
  listLargestCities,
  searchCities,
} from '../../domain/cities';
import { useFormatter } from '../../i18n';
import { loadCityTable, usePhoneTimeZone, useStores } from '../../storage';
import {
  closeScreen,
  Row,
  RowGroup,
  ScreenScrollView,
  SearchScreen,
  Section,
  StatusView,
  Touchable,
} from '../../ui';

const SUGGESTION_COUNT = 8;

export function CitySearchScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <SearchScreen title={t`Choose a city`} fieldLabel={t`Search for a city`}>
      {(query) => (
        <ScreenScrollView>
          {query === '' ? <SuggestedCities /> : <SearchResults query={query} />}
        </ScreenScrollView>
      )}
    </SearchScreen>
  );
}

const SuggestedCities = memo(function SuggestedCities(): ReactNode {
  const { t } = useLingui();
  const cities = listLargestCities(loadCityTable(), usePhoneTimeZone(), SUGGESTION_COUNT);
  if (cities.length === 0) {
    return (
      <StatusView
        icon={MapPinIcon}
        title={t`Where do you pray?`}
        message={t`Type your city’s name in Arabic or English. No connection is needed.`}
      />
    );
  }
  return (
    <Section title={t`In your time zone`}>
      <CityList cities={cities} />
    </Section>
  );
});

const SearchResults = memo(function SearchResults({ query }: { query: string }): ReactNode {
  const { t } = useLingui();
  const cities = searchCities(loadCityTable(), query);
  if (cities.length === 0) {
    return (
      <StatusView
        icon={MagnifyingGlassIcon}
        title={t`No city found`}
        message={t`Check the spelling, or search for the nearest larger town.`}
      />
    );
  }
  return <CityList cities={cities} />;
});

function CityList({ cities }: { cities: City[] }): ReactNode {
  const { joinDetails, language } = useFormatter();
  const { settings } = useStores();

  function selectCity(city: City): void {
    closeScreen();
    settings.saveLocation(createManualLocation(city));
  }

  function describeArea({ regionName, countryName }: City): string | undefined {
    if (countryName === null) {
      return undefined;
    }
    return regionName === null
      ? countryName[language]
      : joinDetails([countryName[language], regionName]);
  }

  return (
    <RowGroup>
      {/* Keyed by position, so that a keystroke updates the rows and does not remount them. */}
      {cities.map((city, index) => (
        <Touchable key={index} onPress={() => selectCity(city)}>
          <Row icon={MapPinIcon} title={city.name[language]} subtitle={describeArea(city)} />
        </Touchable>
      ))}
    </RowGroup>
  );
}
