import { startScenarioRuntime } from '../../../test/support/runtime';

it('deletes the previous export at launch', () => {
  const { services } = startScenarioRuntime({
    configureServices: ({ files }) => {
      files.sharedFile = { name: 'event.ics', text: '', mimeType: 'text/calendar' };
    },
  });

  expect(services.files.sharedFile).toBeNull();
});

it('launches and logs the error when the deletion fails', () => {
  const { services } = startScenarioRuntime({
    configureServices: ({ files }) => {
      files.hasDiskError = true;
    },
  });

  expect(services.logger.entries).toMatchObject([
    { message: 'Deleting the previous export failed' },
  ]);
});
