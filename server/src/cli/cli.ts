#!/usr/bin/env node
import { Command } from 'commander';
import { exitWith } from './exit';
import { keysCommand } from './keys';
import { selfTestCommand } from './self-test/command';

new Command('cli')
  .description('Administer the e-invoice server. Settings come from the environment.')
  .addCommand(keysCommand)
  .addCommand(selfTestCommand)
  .parseAsync()
  .catch(exitWith);
