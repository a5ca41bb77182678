import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';

/** Migrates one template database, which each test file then copies. */
export default async function createTemplateDatabase(project) {
  const templateDatabaseUrl = await createTemporaryDatabase('template');
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabase(templateDatabaseUrl);
}
