import { registerAccountRoutes } from './account/routes.ts';
import { registerAuthRoutes } from './auth/routes.ts';
import type { Dependencies } from './dependencies.ts';
import { requireSignIn } from './http/authentication.ts';
import { createHttpApp, type App } from './http/createHttpApp.ts';
import type { Job } from './jobs/job.ts';
import { registerHealthRoutes } from './monitoring/routes.ts';

/** Wires every feature's routes and jobs. Nothing listens or runs yet. */
export async function buildApp(dependencies: Dependencies): Promise<{ app: App; jobs: Job[] }> {
  const { settings, logger, sessions } = dependencies;

  const app = await createHttpApp(logger, settings.trustedProxies);
  requireSignIn(app, (token) => sessions.findCaller(token));

  registerHealthRoutes(app, dependencies);
  registerAuthRoutes(app, dependencies);
  registerAccountRoutes(app, dependencies);

  const jobs: Job[] = [];

  return { app, jobs };
}
