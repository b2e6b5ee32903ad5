import { parseConfig } from './config';
import { createApp } from './createApp';
import { enableGracefulShutdown } from './gracefulShutdown';
import { migrateDatabase } from './migrateDatabase';

function rethrowWithContext(context: string, error: NodeJS.ErrnoException): never {
  // The AggregateError of a host with several addresses has a code and an empty message.
  throw new Error(`${context}: ${error.message || error.code}`);
}

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const { databaseUrl, host, port } = config;

  const appliedMigrations = await migrateDatabase(databaseUrl).catch(error =>
    rethrowWithContext('cannot connect to or migrate the database at DATABASE_URL', error),
  );

  const app = await createApp(config);
  app.log.info({ appliedMigrations }, 'Database schema is up to date');
  enableGracefulShutdown(app);
  await app
    .listen({ host, port })
    .catch(error => rethrowWithContext(`cannot listen on HOST=${host} PORT=${port}`, error));
}

startServer().catch((error: Error) => {
  console.error(`Feedback server failed to start: ${error.message}`);
  process.exitCode = 1;
});
