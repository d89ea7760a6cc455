import { randomUUID } from 'expo-crypto';

import { createPhoneIdentifiers } from './identifiers';

jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));

it('returns a new random UUID at each call', () => {
  randomUUID.mockReturnValueOnce('first').mockReturnValueOnce('second');
  const { createUuid } = createPhoneIdentifiers();

  expect([createUuid(), createUuid()]).toEqual(['first', 'second']);
});
