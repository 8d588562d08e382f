import { api } from '@creative-network/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { choose, openApp, person, type Person } from '../../../test/app';

/** The last match is the one in front: a sheet's button rather than a card's. */
async function press(name: string, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

function postJob(poster: Person, questions = []) {
  const body = {
    title: 'Gaffer',
    description: 'Light a ferry.',
    artType: 'film',
    jobType: 'freelance',
    questions,
  } as const;
  return poster.call(api.createJob, { body });
}

async function applicant(jobId: string, displayName: string) {
  const who = await person({ displayName });
  const { id } = await who.call(api.applyToJob, {
    params: { id: jobId },
    body: { coverNote: `Note of ${displayName}` },
  });
  return { who, id, status: async () => (await who.call(api.getApplication, { params: { id } })).status };
}

test('a poster undoes a rejection, hires, and finishes hiring', async () => {
  const poster = await person();
  const job = await postJob(poster);
  const [omar, mira] = [await applicant(job.id, 'Omar'), await applicant(job.id, 'Mira')];
  await openApp(poster, 'Applicants', { jobId: job.id });

  await press('Reject Mira');
  await press('Undo');
  expect(await screen.findByText('Undone. Nobody was told.')).toBeOnTheScreen();
  await press('Hire Mira');
  await press('Hire');
  expect(await screen.findByText('Every opening is filled')).toBeOnTheScreen();
  await press('Finish hiring');
  await screen.findByText(/1 undecided applicant will be told/);
  await press('Finish hiring');

  expect(await screen.findByText('Hiring is finished')).toBeOnTheScreen();
  expect([await mira.status(), await omar.status()]).toEqual(['hired', 'rejected']);
});

test('a private note is saved when the poster steps to the next application', async () => {
  const poster = await person();
  const job = await postJob(poster);
  await applicant(job.id, 'Omar');
  const mira = await applicant(job.id, 'Mira');
  await openApp(poster, 'Application', { applicationId: mira.id });

  await screen.findByText('1 of 2');
  fireEvent.changeText(screen.getByLabelText('Private note'), 'Call her');
  await press('Next applicant');
  expect(await screen.findByText('Note of Omar')).toBeOnTheScreen();
  expect(screen.getByLabelText('Private note')).toHaveDisplayValue('');
  await waitFor(async () =>
    expect((await poster.call(api.getApplication, { params: { id: mira.id } })).privateNote).toBe('Call her'),
  );
});

test('an applicant withdraws, and applies again from what they sent', async () => {
  const poster = await person();
  const job = await postJob(poster, [{ text: 'Can you swim?', kind: 'yes_no' }]);
  const mira = await applicant(job.id, 'Mira');
  await openApp(mira.who, 'Application', { applicationId: mira.id });

  await press('Withdraw');
  await screen.findByText('Withdraw your application?');
  await choose('Withdraw application');
  await press('Apply again');
  expect(await screen.findByDisplayValue('Note of Mira')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Your quote'), 'a lot');
  await press('Submit application');
  expect(await screen.findByText('Type one amount in digits, such as 1500')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Your quote'), '$1,500');
  await press('No', 'checkbox');
  await press('Submit application');
  expect(await screen.findByText('Application sent')).toBeOnTheScreen();
  expect(await poster.call(api.getApplication, { params: { id: mira.id } })).toMatchObject({
    status: 'submitted',
    coverNote: 'Note of Mira',
    answers: [{ value: false }],
    quote: { amount: 1500, currency: 'USD' },
  });
});
