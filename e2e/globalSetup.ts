import checkDatabase from '../server/test/checkDatabase';
import { createTemporaryDatabase } from '../server/test/temporaryDatabase';
import { spawnPreview } from './previewProcess';

/** Starts a preview with its own port and database. Resolves the teardown function. */
export default async function setUpPreview(): Promise<() => Promise<void>> {
  await checkDatabase();
  const database = await createTemporaryDatabase();
  const preview = await spawnPreview({ PORT: '0', DATABASE_URL: database.url }).catch(
    async error => {
      await database.drop();
      throw error;
    },
  );
  process.env.PREVIEW_URL = preview.url;
  process.env.PREVIEW_DATABASE_URL = database.url;

  return async () => {
    await preview.stopPreview();
    await database.drop();
  };
}
