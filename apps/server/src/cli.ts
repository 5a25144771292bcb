#!/usr/bin/env node
import { Command } from 'commander';
import { description, version } from '../../../package.json';
import { catalogCommand } from './commands/catalog';
import { serveCommand } from './commands/serve';

const program = new Command('asthma-diary')
  .description(description)
  .version(version)
  .addCommand(serveCommand)
  .addCommand(catalogCommand);

program.parseAsync().catch((error: Error) => program.error(error.message));
