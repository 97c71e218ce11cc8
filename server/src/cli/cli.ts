#!/usr/bin/env node
import { Command } from 'commander';
import { numbersCommand, talliesCommand } from './books';
import { doctorCommand } from './doctor';
import { exitWith } from './exit';
import { keysCommand } from './keys';
import { restoreCommand } from './restore/command';
import { selfTestCommand } from './self-test/command';
import { sellersCommand } from './sellers';

new Command('cli')
  .description('Administer the e-invoice server. Settings come from the environment.')
  .addCommand(keysCommand)
  .addCommand(sellersCommand)
  .addCommand(doctorCommand)
  .addCommand(restoreCommand)
  .addCommand(numbersCommand)
  .addCommand(talliesCommand)
  .addCommand(selfTestCommand)
  .parseAsync()
  // The fault may be a call on Turnkey's folder that hangs, and would keep the process alive.
  .then(() => process.exitCode && process.exit())
  .catch(exitWith);
