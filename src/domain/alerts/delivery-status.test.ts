import { findDeliveryProblem } from './delivery-status';

const REQUESTS = [{ channel: 'adhan' }, { channel: 'notice' }];

it('reports a missing permission before a failure', () => {
  expect(findDeliveryProblem(REQUESTS, { permission: 'blocked', mutedChannels: [] }, 2)).toEqual({
    kind: 'permissionBlocked',
  });
});

it('ignores a missing permission while nothing is planned', () => {
  expect(findDeliveryProblem([], { permission: 'blocked', mutedChannels: [] }, 0)).toBeNull();
});

it('names a muted channel that is in use', () => {
  const access = { permission: 'granted', mutedChannels: ['adhan'] };

  expect(findDeliveryProblem(REQUESTS, access, 0)).toEqual({
    kind: 'channelMuted',
    channel: 'adhan',
  });
});

it.each(['vibration', 'notice'])('ignores the muted channel %s, which has no alert', (channel) => {
  const access = { permission: 'granted', mutedChannels: [channel] };

  expect(findDeliveryProblem(REQUESTS, access, 0)).toBeNull();
});
