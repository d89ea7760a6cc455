import { useLingui } from '@lingui/react/macro';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { memo, type ReactNode, useMemo } from 'react';

import { useToday } from '../../components';
import { OccurrenceRow, OrganizerGate } from '../../components/events';
import { getOccurrenceKey, searchEvents } from '../../domain/events';
import { useExpansionContext, useOrganizer, usePhoneTimeZone } from '../../storage';
import { GroupItem, ScreenList, ScreenScrollView, SearchScreen, StatusView } from '../../ui';

export function EventSearchScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <SearchScreen title={t`Search events`} fieldLabel={t`Title or notes`}>
      {(query) => (
        <OrganizerGate>
          <SearchResults query={query} />
        </OrganizerGate>
      )}
    </SearchScreen>
  );
}

const SearchResults = memo(function SearchResults({ query }: { query: string }): ReactNode {
  const { t } = useLingui();
  const { events } = useOrganizer();
  const context = useExpansionContext();
  const today = useToday(usePhoneTimeZone());
  const occurrences = useMemo(
    () => searchEvents(events, query, today, context),
    [events, query, today, context],
  );
  if (occurrences.length === 0) {
    return (
      <ScreenScrollView>
        {query === '' ? (
          <StatusView
            icon={CalendarDotsIcon}
            title={t`Find an event`}
            message={t`Type a word from its title or notes.`}
          />
        ) : (
          <StatusView
            icon={MagnifyingGlassIcon}
            title={t`No event found`}
            message={t`Check the spelling, or try fewer words.`}
          />
        )}
      </ScreenScrollView>
    );
  }
  return (
    <ScreenList
      data={occurrences}
      keyExtractor={getOccurrenceKey}
      renderItem={({ item, index }) => (
        <GroupItem isFirst={index === 0} isLast={index === occurrences.length - 1}>
          <OccurrenceRow occurrence={item} showsDate />
        </GroupItem>
      )}
    />
  );
});
