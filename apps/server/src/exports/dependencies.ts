import type { MediaDependencies } from '../media/dependencies.ts';
import type { Settings } from '../settings.ts';

export interface ExportDependencies extends MediaDependencies {
  settings: Pick<Settings, 'publicUrl'>;
}
