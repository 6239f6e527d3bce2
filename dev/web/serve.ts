import { StartupError } from '@hoopbell/backend/settings';
import { fileURLToPath } from 'node:url';
import type { InlineConfig } from 'vite';

/** Libraries ship their browser halves as `.web.*` files. */
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

/** The page and the API share one origin, so the server needs no CORS. */
export const apiProxy = (target: string) => ({
  '/api': {
    target,
    ws: true,
    rewrite: (path: string) => path.replace(/^\/api/, ''),
  },
});

export async function webConfig(development: boolean): Promise<InlineConfig> {
  const { default: react } = await import('@vitejs/plugin-react');
  const define = { __DEV__: String(development), global: 'globalThis' };
  return {
    configFile: false,
    root: fileURLToPath(new URL('.', import.meta.url)),
    logLevel: 'error',
    plugins: [react()],
    define,
    resolve: {
      extensions,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes,
        transform: { define },
      },
    },
    build: { rolldownOptions: { moduleTypes } },
  };
}

/** Serves the app's own screens to a browser, with live reload. */
export async function serveWeb(serverUrl: string, port: number) {
  const { createLogger, createServer } = await import('vite');
  const logger = createLogger('error');
  const vite = await createServer({
    ...(await webConfig(true)),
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
      proxy: apiProxy(serverUrl),
      open: process.stdout.isTTY,
    },
  });
  await vite.listen().catch((cause: unknown) => {
    throw new StartupError(
      `Port ${port} is taken: stop the program that uses it, or set WEB_PORT to another.`,
      { cause },
    );
  });
  return { url: vite.resolvedUrls?.local[0], stop: () => vite.close() };
}
