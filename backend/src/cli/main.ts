import { Command } from 'commander';
import { version } from '../../../package.json';
import { SetupError } from '../settings';
import { serve } from './serve';

const program = new Command('aquafarm').description('Batch records and traceability for fish farms.').version(version);

program.command('serve').description('serve the API').action(serve);

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof SetupError ? `aquafarm: ${error.message}` : error);
  process.exit(1);
});
