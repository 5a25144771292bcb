#!/usr/bin/env node
import { Command } from 'commander';
import { description, version } from '../../../package.json';

const commands: Record<string, () => Promise<Command>> = {
  serve: async () => (await import('./commands/serve')).serveCommand,
  convert: async () => (await import('./commands/convert')).convertCommand,
  report: async () => (await import('./commands/report')).reportCommand,
  catalog: async () => (await import('./commands/catalog')).catalogCommand,
};

const program = new Command('asthma-diary').description(description).version(version);

// Only the one that is asked for is loaded, so that converting a file does not wait for the server's libraries.
const asked = Object.entries(commands).filter(([name]) => name === process.argv[2]);
for (const [, load] of asked.length > 0 ? asked : Object.entries(commands)) program.addCommand(await load());

program.parseAsync().catch((error: Error) => program.error(error.message));
