import { moderate } from './community/moderateCommand.ts';
import { closeDependencies, openDependencies } from './dependencies.ts';
import { createLogger } from './monitoring/logger.ts';
import { readSettings, SettingsError } from './settings.ts';

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const dependencies = await openDependencies(readSettings(process.env), createLogger('error'));

  try {
    const { succeeded, output } = await moderate(dependencies, process.argv.slice(2));
    if (succeeded) console.log(output);
    else fail(output);
  } finally {
    await closeDependencies(dependencies);
  }
}

try {
  await main();
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  fail(`This command needs the server's settings:\n${error.message}`);
}
