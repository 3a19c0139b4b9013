import { setFlagsFromString } from 'node:v8';
import { Language, Parser, type Node } from 'web-tree-sitter';

export type NativeLanguage = 'swift' | 'kotlin';

function findErrorNodes(node: Node): Node[] {
  if (node.isError || node.isMissing) return [node];
  if (!node.hasError) return [];
  const errorNodes = node.children.flatMap((child) => (child ? findErrorNodes(child) : []));
  // A missing token that the grammar hides is reported only on its parent.
  return errorNodes.length > 0 ? errorNodes : [node];
}

/** Returns a function that lists the line numbers of a source text's syntax errors. */
export async function createSyntaxChecker(
  language: NativeLanguage,
): Promise<(source: string) => number[]> {
  // V8's optimizing compiler runs out of memory on the Swift grammar in Node 24.
  setFlagsFromString('--no-wasm-dynamic-tiering --no-wasm-tier-up');
  await Parser.init();
  const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${language}.wasm`);
  const parser = new Parser().setLanguage(await Language.load(grammarPath));

  return (source) => {
    const tree = parser.parse(source);
    if (!tree) throw new Error(`The ${language} parser returned no tree.`);
    return findErrorNodes(tree.rootNode).map((node) => node.startPosition.row + 1);
  };
}
