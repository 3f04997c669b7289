import { createTemporaryDatabase } from '../../dev/databases';

/** Migrates one template database, which every test server copies. */
export default async function setUpTemplateDatabase(project) {
  const template = await createTemporaryDatabase();
  project.provide('templateDatabaseUrl', template.url);
  return () => template.drop();
}
