#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../../../package.json' with { type: 'json' };
import { OperatorError } from '../operatorError';

// Each command loads only what it needs.
const program = new Command('flight-school')
  .description('The server of a flight school')
  .version(manifest.version)
  .showHelpAfterError();

program
  .command('demo')
  .description('serve a sample school on this computer')
  .action(async () => (await import('./demo')).runDemo());

program
  .command('init')
  .description('create a real, empty school')
  .requiredOption('--name <name>', "the school's name")
  .requiredOption('--time-zone <zone>', 'as Europe/Warsaw')
  .requiredOption('--station <icao>', 'the weather station, as EPWA')
  .requiredOption('--staff-name <name>', 'the first staff member')
  .requiredOption('--staff-email <email>', 'their e-mail address')
  .action(async options => (await import('./init')).runInit(options));

program
  .command('serve')
  .description('migrate the database, then serve the API and the browser app')
  .action(async () => (await import('./serve')).runServe());

program
  .command('code <email>')
  .description('print a sign-in code for someone who is locked out')
  .action(async email => (await import('./code')).runCode(email));

program
  .command('crm')
  .description('manage the CRM connection')
  .command('setup')
  .description('check the connection and install the write guard')
  .action(async () => (await import('./crmSetup')).runCrmSetup());

program
  .command('import <kind> <file>')
  .description('load questions, syllabus or members from CSV or .xlsx')
  .option('--dry-run', 'report what would change, and change nothing')
  .action(async (kind, file, options) =>
    (await import('./import')).runImport(kind, file, options),
  );

program
  .command('backup <file>')
  .description('write everything to one file; the server may keep running')
  .action(async file => (await import('./backup')).runBackup(file));

program
  .command('restore <file>')
  .description('load a backup into an empty database')
  .action(async file => (await import('./restore')).runRestore(file));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
