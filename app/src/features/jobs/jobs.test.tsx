import { api, type Media } from '@creative-network/contract';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { openViewer } from '@/features/media';
import { openScreen } from '@/shared/routes';
import { choose, openApp, person } from '../../../test/app';

const JOB = { description: 'Paint the wall.', artType: 'visual_art', jobType: 'freelance' } as const;
// A press returns its handler's promise, which may wait for a dialog that only the next step answers.
const press = async (text: string) => void fireEvent.press(await screen.findByText(text));
const pressIcon = async (label: string) => void fireEvent.press(await screen.findByLabelText(label));

test('the list is filtered by a typed budget, and a job is saved and opened from it', async () => {
  const [poster, reader] = [await person(), await person()];
  // Other tests post to the same server.
  const location = `Town ${poster.id.slice(0, 8)}`;
  await poster.call(api.createJob, {
    body: { ...JOB, title: 'Small mural', location, budgetMin: 100, budgetMax: 1_500 },
  });
  await poster.call(api.createJob, { body: { ...JOB, title: 'Large mural', location, budgetMin: 3_000 } });
  await openApp(reader, 'Jobs');

  await pressIcon('Filters');
  fireEvent.changeText(await screen.findByLabelText('Location'), location);
  fireEvent.changeText(screen.getByLabelText('Minimum'), '1,400');
  fireEvent.changeText(screen.getByLabelText('Maximum'), '$2000');
  await press('Show 1 job');
  await waitFor(() => expect(screen.getAllByText(/ mural$/)).toHaveLength(1));

  await pressIcon('Save Small mural');
  await waitFor(async () => expect((await reader.call(api.listSavedJobs)).items).toHaveLength(1));
  fireEvent.press(screen.getByText('Small mural'));
  expect(await screen.findByText('Apply')).toBeOnTheScreen();
});

test('a duplicate is refused at its field, corrected, published and closed', async () => {
  const poster = await person();
  const original = await poster.call(api.createJob, {
    body: { ...JOB, title: 'Sign writer', budgetMin: 25.5 },
  });
  await openApp(poster, 'JobForm', { copyJobId: original.id });

  expect(await screen.findByLabelText('Minimum')).toHaveDisplayValue('25.50');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Gilder');
  fireEvent.changeText(screen.getByLabelText('Maximum'), '20');
  await press('Publish');
  expect(await screen.findAllByText('The maximum cannot be below the minimum')).not.toHaveLength(0);
  fireEvent.changeText(screen.getByLabelText('Maximum'), '40');
  await press('Skills');
  fireEvent.changeText(screen.getByLabelText('Skills'), 'Gold leaf,');
  // On a phone, a tap on Publish does not leave the field.
  for (const typed of ['gold leaf', 'Letter', 'Lettering '])
    fireEvent.changeText(screen.getByLabelText('Skills'), typed);
  await press('Publish');

  await press('Close');
  await choose('Close job');
  expect(await screen.findByText('Reopen')).toBeOnTheScreen();
  const { items } = await poster.call(api.listPostedJobs, { query: { status: 'closed' } });
  expect(items).toMatchObject([
    { title: 'Gilder', description: JOB.description, budgetMin: 25.5, budgetMax: 40 },
  ]);
  expect((await poster.call(api.getJob, { params: { id: items[0].id } })).skills).toEqual([
    'Gold leaf',
    'Lettering',
  ]);
});

test("a project's unfinished roles are listed under Posted", async () => {
  await openApp(await person(), 'JobForm');
  fireEvent.press(await screen.findByRole('tab', { name: 'A project' }));
  fireEvent.changeText(await screen.findByLabelText('Project title'), 'Salt Road');
  await press('Add role');
  act(() => openScreen('MyJobs', { tab: 'posted' }));
  expect(await screen.findByText('Draft on this device · 2 roles')).toBeOnTheScreen();
});

test('the viewer opens inside the preview, the only place where iOS can show it', async () => {
  const poster = await person();
  const job = await poster.call(api.createJob, { body: { ...JOB, title: 'Sign writer' } });
  await openApp(poster, 'JobForm', { copyJobId: job.id });
  await press('Preview');
  await screen.findByText('This is what applicants will see.');

  act(() => openViewer({ media: [{ kind: 'image' } as Media] }));
  const preview = screen.UNSAFE_getAllByType(Modal).find((modal) => modal.props['aria-label'] === 'Preview');
  expect(screen.getAllByTestId('viewer-stage')).toHaveLength(1);
  expect(within(preview).getByTestId('viewer-stage')).toBeTruthy();
});
