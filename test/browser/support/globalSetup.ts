import {
  createTemplateDatabase,
  dropTemplateDatabase,
} from '../../support/templateDatabase';
import { buildBrowserEntry } from './appServer';

export default async function setUpBrowserTests() {
  await createTemplateDatabase();
  await buildBrowserEntry();
  return dropTemplateDatabase;
}
