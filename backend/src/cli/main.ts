import { Command } from 'commander';
import { version } from '../../../package.json';
import { SetupError } from '../settings';
import { resetPassword } from './resetPassword';
import { serve } from './serve';

const program = new Command('aquafarm').description('Batch records and traceability for fish farms.').version(version);

program.command('serve').description('serve the API and the web app').action(serve);
program
  .command('reset-password')
  .argument('<email>')
  .description('give an account a new password, and print it')
  .action(resetPassword);

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof SetupError ? `aquafarm: ${error.message}` : error);
  process.exit(1);
});
