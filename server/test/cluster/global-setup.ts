import type { TestProject } from 'vitest/node';
import { prepareTestDatabase } from '../database.ts';
import { startObjectStorage, startPostgres } from './services.ts';

const services = [];

export async function setup(project: TestProject) {
  const postgres = await startPostgres();
  services.push(postgres);
  process.env.TEST_DATABASE_URL = postgres.url;
  await prepareTestDatabase();

  const storage = await startObjectStorage();
  services.push(storage);
  project.provide('s3Settings', storage.settings);
}

export async function teardown() {
  await Promise.all(services.map((service) => service.stop()));
}
