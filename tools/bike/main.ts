import { Problem } from '@core/model';
import { explain } from '@shared/i18n';

import type { Command } from './command.types';
import { inspect } from './inspect';
import { plan } from './plan';
import { replay } from './replay';

const COMMANDS = new Map<string, Command>(Object.entries({ inspect, replay, plan }));

const USAGE = `Usage: npm run -s bike -- COMMAND
  inspect ROUTE [--tiles DIR]
  replay ROUTE FIXES [--router URL]
  plan 'LAT,LON;LAT,LON…' --router URL [--profile P] [--loop KM]`;

async function main([name, ...words]: string[]): Promise<void> {
  const command = COMMANDS.get(name);
  if (!command) throw new Error(USAGE);
  // npm starts in the project's root, but paths are relative to where the command was typed.
  process.chdir(process.env.INIT_CWD ?? '.');
  const objects = await command(words);
  process.stdout.write(objects.map((object) => `${JSON.stringify(object)}\n`).join(''));
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error instanceof Problem ? explain(error) : error.message);
  process.exitCode = 1;
});
