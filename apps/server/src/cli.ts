#!/usr/bin/env node
import { Command } from 'commander';
import { description, version } from '../../../package.json';
import { serveCommand } from './commands/serve';

const program = new Command('asthma-diary')
  .description(description)
  .version(version)
  .addCommand(serveCommand);

program.parseAsync().catch((error: Error) => program.error(error.message));
