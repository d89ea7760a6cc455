import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CalendarEvent } from '../../domain/events';
import { mergeRecords } from '../../domain/records';
import type { Task } from '../../domain/tasks/task';
import type { Services } from '../../services';
import {
  openOrganizerRepository,
  type OrganizerChanges,
  type OrganizerRepository,
} from './organizer-repository';

const EVENTS_PER_PAGE = 250;

/** The lists are empty until `status` is `ready`, and have no particular order. */
export interface OrganizerState {
  status: 'loading' | 'ready' | 'failed';
  events: readonly CalendarEvent[];
  tasks: readonly Task[];
}

export interface OrganizerStore extends Omit<StoreApi<OrganizerState>, 'setState'> {
  /**
   * Resolves once `status` is `ready` or `failed`, and never rejects. It reads the first page at
   * once and yields to the event loop before each further page.
   */
  loadRecords: () => Promise<void>;
  /** Loads again if `status` is `failed`. */
  retryLoading: () => Promise<void>;
  /** Writes `changes` in one transaction. Returns false, and changes nothing, if that fails. */
  saveChanges: (changes: OrganizerChanges) => boolean;
}

/** Keeps every event and task in memory. The database is opened at the first load or save. */
export function createOrganizerStore({
  database,
  logger,
}: Pick<Services, 'database' | 'logger'>): OrganizerStore {
  const { setState, ...store } = createStore<OrganizerState>(() => ({
    status: 'loading',
    events: [],
    tasks: [],
  }));
  let repository: OrganizerRepository | null = null;
  let pendingEvents: CalendarEvent[] = [];
  let pendingLoad: Promise<void> | null = null;

  const isLoading = (): boolean => store.getState().status === 'loading';

  /** Returns the final state after the last page or a failure, and otherwise null. */
  function readNextPage(): Partial<OrganizerState> | null {
    try {
      repository ??= openOrganizerRepository(database);
      const page = repository.readEvents(pendingEvents.at(-1)?.id ?? '', EVENTS_PER_PAGE);
      pendingEvents.push(...page);
      return page.length < EVENTS_PER_PAGE
        ? { status: 'ready', events: pendingEvents, tasks: repository.readTasks() }
        : null;
    } catch (error) {
      logger.logError('Reading the organizer database failed', error);
      repository = null;
      return { status: 'failed' };
    }
  }

  function loadNextPage(): void {
    const finalState = isLoading() ? readNextPage() : null;
    if (finalState) {
      pendingEvents = [];
      setState(finalState);
    }
  }

  async function loadPages(): Promise<void> {
    loadNextPage();
    while (isLoading()) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      loadNextPage();
    }
  }

  function retryLoading(): Promise<void> {
    if (store.getState().status === 'failed') {
      pendingLoad = null;
      setState({ status: 'loading' });
    }
    return loadRecords();
  }

  function loadRecords(): Promise<void> {
    return (pendingLoad ??= loadPages());
  }

  function saveChanges(changes: OrganizerChanges): boolean {
    // The changes are merged into complete lists.
    while (isLoading()) {
      loadNextPage();
    }
    if (repository === null) {
      return false;
    }
    try {
      repository.writeChanges(changes);
    } catch (error) {
      logger.logError('Writing the organizer database failed', error);
      return false;
    }
    setState(({ events, tasks }) => ({
      events: mergeRecords(events, changes.events, changes.deletedEventIds),
      tasks: mergeRecords(tasks, changes.tasks, changes.deletedTaskIds),
    }));
    return true;
  }

  return { ...store, loadRecords, retryLoading, saveChanges };
}
