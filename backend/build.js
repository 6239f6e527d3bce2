import { build } from 'esbuild';
import { readFileSync } from 'node:fs';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

// The domain workspace is TypeScript source, so it is the one dependency bundled in.
await build({
  entryPoints: {
    main: 'src/main.ts',
    operator: 'src/operator/main.ts',
    sheets: 'src/files/sheets/main.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(dependencies).filter(
    name => name !== '@hoopbell/domain',
  ),
});
