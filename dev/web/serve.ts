import { StartupError } from '@hoopbell/backend/settings';
import { APP_PATH } from '@hoopbell/domain';
import { fileURLToPath } from 'node:url';
import type { Plugin } from 'vite';
import { viteConfig } from '../../web/tools/config';

export const DEV_WEB_ROOT = fileURLToPath(new URL('.', import.meta.url));

const workbenchAtRoot: Plugin = {
  name: 'workbench',
  configureServer({ middlewares }) {
    middlewares.use((request, response, next) => {
      if (request.url !== '/') return next();
      response.writeHead(302, { location: `${APP_PATH}/workbench.html` }).end();
    });
  },
};

/** Serves the app's own screens to a browser, with live reload. */
export async function serveWeb(serverUrl: string, port: number) {
  const { createLogger, createServer } = await import('vite');
  const { default: react } = await import('@vitejs/plugin-react');
  // The global console's errors go to the server's log, which leaves their messages out.
  const logger = createLogger('error', {
    console: new console.Console(process.stdout, process.stderr),
  });
  const vite = await createServer({
    ...viteConfig(DEV_WEB_ROOT, true),
    plugins: [react(), workbenchAtRoot],
    customLogger: {
      ...logger,
      // Closing a tab resets its socket, which is no fault.
      error(message, options) {
        if (!message.includes('ws proxy')) logger.error(message, options);
      },
    },
    server: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      // As in production, the page and the API share one origin.
      proxy: {
        [`^(?!${APP_PATH}/|/$)`]: { target: serverUrl, ws: true },
        [`^${APP_PATH}/(fonts\\.css|[\\w-]+\\.woff2)$`]: serverUrl,
      },
      open: process.stdout.isTTY && `${APP_PATH}/workbench.html`,
    },
  });
  await vite.listen().catch((cause: unknown) => {
    throw new StartupError(
      `Port ${port} is taken: stop the program that uses it, or set WEB_PORT to another.`,
      { cause },
    );
  });
  return {
    url: new URL('/', vite.resolvedUrls?.local[0]).href,
    stop: () => vite.close(),
  };
}
