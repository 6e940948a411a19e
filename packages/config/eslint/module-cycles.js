import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative, resolve, sep } from 'node:path';
import typescript from 'typescript';

// Libraries' rules find a circle of files. Two folders can import each other with no such circle.

/** The folder directly under `root` that holds a path, if one does. */
function moduleOf(root, path) {
  const [name] = relative(root, path).split(sep);
  return name === '..' ? undefined : name;
}

function importedModule(root, file, source) {
  return source.startsWith('.') ? moduleOf(root, resolve(dirname(file), source)) : undefined;
}

/** For each module, the modules that it imports. */
function readGraph(root) {
  const graph = new Map();
  const names = readdirSync(root, { recursive: true }).filter((name) =>
    /(?<!\.spec)\.ts$/.test(name),
  );
  for (const file of names.map((name) => join(root, name))) {
    const from = moduleOf(root, file);
    const { importedFiles } = typescript.preProcessFile(readFileSync(file, 'utf8'));
    const imported = importedFiles.flatMap(
      ({ fileName }) => importedModule(root, file, fileName) ?? [],
    );
    graph.set(from, new Set([...(graph.get(from) ?? []), ...imported]));
  }
  return graph;
}

/** A chain of imports from one module to another, if there is one. */
function chain(graph, from, to, seen = new Set()) {
  if (from === to) return [to];
  if (seen.has(from)) return undefined;
  seen.add(from);
  for (const next of graph.get(from) ?? []) {
    const rest = chain(graph, next, to, seen);
    if (rest) return [from, ...rest];
  }
  return undefined;
}

/** Forbids a circle of imports among the folders directly under `folder`. */
export function moduleCycles(folder) {
  let graph;
  const create = (context) => {
    const root = resolve(context.cwd, folder);
    const own = moduleOf(root, context.filename);
    const check = ({ source }) => {
      const target = source && importedModule(root, context.filename, source.value);
      const back = target && target !== own && chain((graph ??= readGraph(root)), target, own);
      if (back)
        context.report({
          node: source,
          message: `Modules import in a circle: ${[own, ...back].join(' → ')}.`,
        });
    };
    return { ImportDeclaration: check, ExportAllDeclaration: check, ExportNamedDeclaration: check };
  };
  return {
    files: [`${folder}/**/*.ts`],
    ignores: ['**/*.spec.ts'],
    plugins: { modules: { rules: { 'no-cycle': { create } } } },
    rules: { 'modules/no-cycle': 'error' },
  };
}
