import { moderate } from './community/moderateCommand.ts';
import { closeDependencies, openDependencies } from './dependencies.ts';
import { createLogger } from './monitoring/logger.ts';
import { readSettings } from './settings.ts';

const dependencies = await openDependencies(readSettings(process.env), createLogger('error'));

try {
  const { succeeded, output } = await moderate(dependencies, process.argv.slice(2));

  if (succeeded) console.log(output);
  else console.error(output);
  process.exitCode = succeeded ? 0 : 1;
} finally {
  await closeDependencies(dependencies);
}
