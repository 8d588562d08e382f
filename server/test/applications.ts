import { api, HIRING_LIMITS, type BodyInput, type Decision } from '@creative-network/contract';
import type { Client } from './client.ts';
import type { TestServer } from './server.ts';

type Thing = { id: string };

export function apply(applicant: Client, job: Thing, body: BodyInput<typeof api.applyToJob> = {}) {
  return applicant.call(api.applyToJob, { params: { id: job.id }, body });
}

export function withdraw(applicant: Client, { id }: Thing) {
  return applicant.call(api.setApplicationStatus, { params: { id }, body: { status: 'withdrawn' } });
}

/** A decision that the applicant hears of at once. */
export function tell(poster: Client, { id }: Thing, status: Decision, message?: string) {
  return poster.call(api.setApplicationStatus, { params: { id }, body: { status, message } });
}

/** A decision that can still be undone. */
export function decide(
  poster: Client,
  job: Thing,
  applications: Thing[],
  status: Decision,
  message?: string,
) {
  const applicationIds = applications.map(({ id }) => id);
  return poster.call(api.decide, { params: { id: job.id }, body: { applicationIds, status, message } });
}

export async function letUndoTimePass(server: TestServer) {
  server.clock.advance(HIRING_LIMITS.undoSeconds * 1_000);
  await server.runTask('deliver-decisions');
}

export function readApplication(reader: Client, { id }: Thing) {
  return reader.call(api.getApplication, { params: { id } });
}

/** Oldest first: each step's kind, or a message's text. */
export async function timelineOf(reader: Client, { id }: Thing) {
  const events = await reader.all(api.listTimeline, { params: { id } });
  return events.reverse().map((event) => event.text ?? event.kind);
}

/** New people who have each applied to the job, in that order. */
export async function applicants(server: TestServer, job: Thing, count: number) {
  const sent = [];
  for (let made = 0; made < count; made++) {
    const person = await server.person();
    sent.push({ ...(await apply(person, job)), person });
  }
  return sent;
}
