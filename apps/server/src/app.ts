import { createAccountJobs } from './account/jobs.ts';
import { deletionPages } from './account/pageRoutes.tsx';
import { registerAccountRoutes } from './account/routes.ts';
import { createAuthJobs } from './auth/jobs.ts';
import { registerAuthRoutes } from './auth/routes.ts';
import { registerCommunityRoutes } from './community/routes.ts';
import type { Dependencies } from './dependencies.ts';
import { registerExportRoutes } from './exports/routes.ts';
import { createHistoryJobs } from './history/jobs.ts';
import { registerHistoryRoutes } from './history/routes.ts';
import { registerVersionRoutes } from './history/versionRoutes.ts';
import { requireSignIn } from './http/authentication.ts';
import { createHttpApp, type App } from './http/createHttpApp.ts';
import { registerOpenApi } from './http/openApi.ts';
import { createInvitationJobs } from './invitations/jobs.ts';
import { registerInvitationRoutes } from './invitations/routes.ts';
import type { Job } from './jobs/job.ts';
import { registerLibraryRoutes } from './library/routes.ts';
import { registerLinkRoutes } from './links/routes.tsx';
import { createMediaJobs } from './media/jobs.ts';
import { registerMediaRoutes } from './media/routes.ts';
import { registerHealthRoutes } from './monitoring/routes.ts';
import { registerSampleRoutes } from './samples/routes.ts';
import { registerFieldRoutes } from './songs/fieldRoutes.ts';
import { createSongJobs } from './songs/jobs.ts';
import { registerParticipantRoutes } from './songs/participantRoutes.ts';
import { registerSongRoutes } from './songs/routes.ts';
import { registerSocketRoute } from './sync/live/socketRoute.ts';
import { registerSyncRoutes } from './sync/routes.ts';
import { acceptChunks } from './uploads/chunk.ts';

/** Wires every feature's routes and jobs. Nothing listens or runs yet. */
export async function buildApp(dependencies: Dependencies): Promise<{ app: App; jobs: Job[] }> {
  const { settings, logger, sessions } = dependencies;

  const app = await createHttpApp(logger, settings.trustedProxies);
  requireSignIn(app, (token) => sessions.findCaller(token));
  acceptChunks(app);
  await registerOpenApi(app, settings.publicUrl);

  registerHealthRoutes(app, dependencies);
  registerAuthRoutes(app, dependencies);
  registerAccountRoutes(app, dependencies);
  await app.register(deletionPages, dependencies);
  registerInvitationRoutes(app, dependencies);
  registerLinkRoutes(app, dependencies);

  registerSongRoutes(app, dependencies);
  registerFieldRoutes(app, dependencies);
  registerParticipantRoutes(app, dependencies);
  registerSyncRoutes(app, dependencies);
  registerHistoryRoutes(app, dependencies);
  registerVersionRoutes(app, dependencies);

  registerMediaRoutes(app, dependencies);
  registerLibraryRoutes(app);
  registerSampleRoutes(app, dependencies);
  registerExportRoutes(app, dependencies);
  registerCommunityRoutes(app, dependencies);

  // Last, because its plugin makes every later route accept an upgrade.
  await registerSocketRoute(app, dependencies);

  const jobs = [
    ...createAuthJobs(dependencies),
    ...createAccountJobs(dependencies),
    ...createInvitationJobs(dependencies),
    ...createSongJobs(dependencies),
    ...createHistoryJobs(dependencies),
    ...createMediaJobs(dependencies),
  ];

  return { app, jobs };
}
