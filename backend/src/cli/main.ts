import { Command } from 'commander';
import { version } from '../../../package.json';
import { SETTINGS_HELP, SetupError } from '../settings';
import { backup, restore, verify } from './maintenance';
import { resetPassword } from './resetPassword';
import { serve } from './serve';

const program = new Command('aquafarm')
  .description('Batch records and traceability for fish farms.')
  .version(version)
  .addHelpText('afterAll', `\n${SETTINGS_HELP}`);

program.command('serve').description('serve the API and the web app').action(serve);
program.command('backup <file>').description('copy the database to a new file, even while serving').action(backup);
program.command('restore <file>').description('fill an empty DATA_DIR or database from a backup').action(restore);
program.command('verify').description('replay every batch and feed lot against the stored figures').action(verify);
program
  .command('reset-password <email>')
  .description('give an account a new password, and print it')
  .action(resetPassword);

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof SetupError ? `aquafarm: ${error.message}` : error);
  process.exit(1);
});
