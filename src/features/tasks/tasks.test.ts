import { fireEvent, screen } from '@testing-library/react-native';

import { buildTask } from '../../../dev/scenarios/sample-tasks';
import { TASK_SCENARIOS } from '../../../dev/scenarios/tasks';
import { pressButton, pressControl, renderApp, restartApp } from '../../../test/support/render-app';

async function startTask(title) {
  await pressButton('New task');
  fireEvent.changeText(screen.getByLabelText('Title'), title);
}

describe('a new task', () => {
  let runtime;

  beforeEach(async () => {
    runtime = await renderApp({ path: '/tasks' });
  });

  it('is listed after a restart', async () => {
    await startTask('  Pay zakat ');
    await pressButton('Save');

    await restartApp(runtime, '/tasks');

    expect(screen.getByRole('checkbox', { name: 'Pay zakat' })).not.toBeChecked();
  });

  it('takes a due date from the Hijri calendar', async () => {
    await startTask('Pay zakat');

    await pressButton(/^Due/);
    await pressControl('radio', /^Sunday, 30 Sha’ban/);
    await pressButton('Save');

    expect(screen.getByText('30 Sha’ban · 7 February')).toBeVisible();
  });

  it.each([
    ['   ', 'Give the task a title.'],
    ['🕌'.repeat(81), 'Shorten the title to 80 characters or fewer.'],
  ])('shows the error of an invalid title (%#)', async (title, expectedMessage) => {
    await startTask(title);

    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('stays in the form after a failed write', async () => {
    runtime.services.database.isDiskFull = true;
    await startTask('Pay zakat');

    await pressButton('Save');

    expect(screen.getByText(/couldn’t be saved/)).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pay zakat');
  });

  it('asks before its text is discarded', async () => {
    await startTask('Pay zakat');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });
});

describe('a stored task', () => {
  beforeEach(() => renderApp(TASK_SCENARIOS['tasks-list']));

  it('is completed by its checkbox', async () => {
    await pressControl('checkbox', 'Renew passport');

    expect(screen.getByRole('checkbox', { name: 'Renew passport' })).toBeChecked();
  });

  it('is renamed in the editor', async () => {
    await pressButton('Renew passport');

    fireEvent.changeText(screen.getByLabelText('Title'), 'Renew iqama');
    await pressButton('Save');

    expect(screen.getByRole('checkbox', { name: /^Renew/ })).toHaveAccessibleName('Renew iqama');
  });

  it('is deleted in the editor', async () => {
    await pressButton('Renew passport');

    await pressButton('Delete task');

    expect(screen.queryByText('Renew passport')).toBeNull();
  });

  it('returns after Undo', async () => {
    await pressButton('Renew passport');
    await pressButton('Delete task');

    await pressButton('Undo');

    expect(screen.getByText('Renew passport')).toBeVisible();
  });
});

it('shows the year of a distant due date', async () => {
  const tasks = [buildTask('Pay zakat', { dueDate: '2028-01-28' })];
  await renderApp({
    path: '/tasks',
    seedStores: ({ organizer }) => organizer.saveChanges({ tasks }),
  });
  expect(screen.getByText('1 Ramadan 1449 · 28 January 2028')).toBeVisible();
});
