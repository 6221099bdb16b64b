import { idSchema } from '@stepjam/core/song';
import { z } from 'zod';

import type { DeletionDependencies } from '../account/deleteAccount.ts';
import type { Settings } from '../settings.ts';
import { dismissReports, findTarget, listCases, takeDown, type Case } from './moderation.ts';

const USAGE = `Usage: npm run moderate -- list
       npm run moderate -- take-down <song|render|sample|person> <id>
       npm run moderate -- dismiss <song|render|sample|person> <id>`;

// The kind is asked for so that pasting an owner's id by mistake cannot delete their account.
const argumentsSchema = z.union([
  z.tuple([z.literal('list')]),
  z.tuple([z.enum(['take-down', 'dismiss']), z.string(), idSchema]),
]);

interface ModerationDependencies extends DeletionDependencies {
  settings: Pick<Settings, 'publicUrl'>;
}

interface Outcome {
  succeeded: boolean;
  output: string;
}

/** The operator's command, from its arguments to what it prints. */
export async function moderate(
  dependencies: ModerationDependencies,
  commandArguments: string[],
): Promise<Outcome> {
  const { database, settings } = dependencies;

  const { data: command } = argumentsSchema.safeParse(commandArguments);
  if (!command) return { succeeded: false, output: USAGE };

  if (command[0] === 'list') {
    const cases = await listCases(database.asOwner, settings.publicUrl);
    return { succeeded: true, output: cases.map(describeCase).join('\n\n') || 'No open reports.' };
  }

  const [action, kind, id] = command;
  const target = await findTarget(database.asOwner, settings.publicUrl, id);
  if (target?.kind !== kind) return { succeeded: false, output: `There is no ${kind} ${id}.` };

  if (action === 'dismiss') {
    await dismissReports(database.asOwner, id);
    return {
      succeeded: true,
      output: `Dismissed the reports on the ${kind} ${quote(target.name)}.`,
    };
  }

  await takeDown(dependencies, target);
  return { succeeded: true, output: `Took down the ${kind} ${quote(target.name)}.` };
}

function describeCase({ kind, id, name, ownerId, place, reports }: Case): string {
  const owner = ownerId ? ` by person ${ownerId}` : '';
  return [`${kind} ${id}`, quote(name) + owner, place, ...reports].join('\n  ');
}

/** A title may hold line breaks and a terminal's escapes, which could pass for another report. */
function quote(name: string): string {
  return `"${name.replace(/\p{Cc}/gu, ' ')}"`;
}
