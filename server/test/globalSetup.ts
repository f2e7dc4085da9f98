import type {TestProject} from 'vitest/node';
import {createTemporaryDatabase, dropDatabase} from '../dev/databaseAdmin.ts';
import {migrateDatabase} from '../src/db/migrateDatabase.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateDatabaseUrl = await createTemporaryDatabase();
  await migrateDatabase(templateDatabaseUrl);
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabase(templateDatabaseUrl);
}
