const { createTransformer } = require('babel-jest');
const { transformSync, version } = require('esbuild');
const path = require('node:path');

const babel = createTransformer({
  configFile: path.join(__dirname, '../../mobile/babel.config.cjs'),
});

/** Only Babel reads Flow and declarations of native views, and hoists `jest.mock`. */
const needsBabel = (source, file) =>
  /node_modules.@?react-native[/\\]/.test(file) ||
  /@flow|codegenNative|jest\.mock/.test(source);

/** Jest's compiler. Babel would take longer over the app than all of its tests do, so esbuild takes what it can. */
module.exports = {
  getCacheKey: (...call) => babel.getCacheKey(...call) + version,
  process: (source, file, options) =>
    needsBabel(source, file)
      ? babel.process(source, file, options)
      : transformSync(source, {
          // In an .mjs file, a default import would get all of a compiled module's exports.
          sourcefile: file.replace(/\.mjs$/, '.js'),
          loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx',
          format: 'cjs',
          jsx: 'automatic',
          target: 'node20',
          supported: { 'dynamic-import': false },
          sourcemap: true,
        }),
};
