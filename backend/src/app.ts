import { authApi, Problem, SERVER_TIME_HEADER } from '@hoopbell/domain';
import express, { type Router } from 'express';
import helmet from 'helmet';
import type { Context } from './context';
import { answerErrors } from './middleware/errors';
import { refuseOtherSites } from './middleware/otherSites';
import { browserApp, type BuiltFiles } from './pages/browserApp';
import { publicPages } from './pages/publicPages';
import { routes } from './routes';
import { tokenFromCookie } from './routes/signInCookie';
import type { Settings } from './settings';

/** Twice the largest honest body, a save of a full roster. */
const BODY_LIMIT = '64kb';

export function createApp(
  context: Context,
  settings: Settings,
  screens: BuiltFiles | undefined,
  extraRoutes?: Router,
) {
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXIES ?? false);
  app.set('etag', false);
  app.use(helmet());
  app.use((_request, response, next) => {
    // Answers are personal, so neither a proxy nor the phone's HTTP cache may keep them.
    response.setHeader('cache-control', 'no-store');
    response.setHeader(SERVER_TIME_HEADER, context.clock.now().toISOString());
    next();
  });
  app.use(refuseOtherSites(context.publicUrl));
  // A file may be sent under any content type, so the JSON parser must not see it.
  for (const route of routes)
    if (route.endpoint.upload) route.mount(app, context);
  app.use(express.json({ limit: BODY_LIMIT }));
  app.post([authApi.refresh.path, authApi.signOut.path], tokenFromCookie);
  for (const route of routes)
    if (!route.endpoint.upload) route.mount(app, context);
  app.use(publicPages(context, screens));
  if (screens) app.use(browserApp(screens));
  if (extraRoutes) app.use(extraRoutes);
  app.use(() => {
    throw new Problem('not_found');
  });
  app.use(answerErrors(context.log));
  return app;
}
