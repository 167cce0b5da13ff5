import { Command } from 'commander';
import { version } from '../../../package.json';
import { SETTINGS_HELP } from '../settings';
import { serve } from './serve';

// Loaded on demand, so that `serve` does not hold the database's code in both of its threads.
const maintenance = (): Promise<typeof import('./maintenance')> => import('./maintenance');

const program = new Command('aquafarm')
  .description('Batch records and traceability for fish farms.')
  .version(version)
  .addHelpText('afterAll', `\n${SETTINGS_HELP}`);

program.command('serve').description('serve the API and the web app').action(serve);
program
  .command('backup <file>')
  .description('copy the database to a new file, even while serving')
  .action(async (file: string) => (await maintenance()).backup(file));
program
  .command('restore <file>')
  .description('fill an empty DATA_DIR or database from a backup')
  .action(async (file: string) => (await maintenance()).restore(file));
program
  .command('verify')
  .description('replay every batch and feed lot against the stored figures')
  .action(async () => (await maintenance()).verify());
program
  .command('reset-password <email>')
  .description('give an account a new password, and print it')
  .action(async (email: string) => (await import('./resetPassword')).resetPassword(email));

program.parseAsync().catch((error: Error) => {
  // By its name, since an error loses its class on the way out of a thread.
  console.error(error.name === 'SetupError' ? `aquafarm: ${error.message}` : error);
  process.exit(1);
});
