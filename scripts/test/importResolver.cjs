// Tells eslint-plugin-import where an import leads: as Metro does in the app, as Node does elsewhere.
const { isBuiltin } = require('node:module');
const path = require('node:path');
const { ResolverFactory } = require('unrs-resolver');

const root = path.resolve(__dirname, '../..');
const app = path.join(root, 'mobile');

const likeNode = new ResolverFactory({ conditionNames: ['node', 'import'], extensions: [] });
const likeMetro = new ResolverFactory({
  conditionNames: ['react-native', 'import', 'require'],
  extensions: ['.js', '.native.js', '.web.js', '.json', '.ts', '.tsx'],
  alias: { '@': [path.join(app, 'src')], '#common': [path.join(root, 'common')] },
});

exports.interfaceVersion = 2;
exports.resolve = (source, file) => {
  if (isBuiltin(source)) return { found: true, path: null };
  const isPackage = !/^[.#]/.test(source);
  const resolver = file.startsWith(app + path.sep) ? likeMetro : likeNode;
  const folder = path.dirname(file);
  // A package's `main` may leave out its extension.
  const found =
    resolver.sync(folder, source).path ?? (isPackage && likeMetro.sync(folder, source).path);
  return found ? { found: true, path: found } : { found: false };
};
