import {Language, Parser} from 'web-tree-sitter';
import {
  assertNoProblems,
  findFiles,
  IOS_DIRECTORY,
  KOTLIN_DIRECTORY,
  readText,
  resolveModule,
} from './project.mjs';

/** Parses the Kotlin and Swift sources. This finds syntax errors only, not type errors. */
export async function checkNativeSyntax() {
  const kotlinPaths = findFiles(KOTLIN_DIRECTORY, /\.kt$/);
  const swiftPaths = findFiles(IOS_DIRECTORY, /\.swift$/);
  await Parser.init();
  assertNoProblems([
    ...(await findSyntaxErrors('kotlin', kotlinPaths)),
    ...(await findSyntaxErrors('swift', swiftPaths)),
  ]);
  return `${kotlinPaths.length} Kotlin and ${swiftPaths.length} Swift files parse`;
}

async function findSyntaxErrors(languageName, filePaths) {
  const grammarPath = resolveModule(
    `@repomix/tree-sitter-wasms/out/tree-sitter-${languageName}.wasm`,
  );
  const parser = new Parser().setLanguage(await Language.load(grammarPath));
  return filePaths.flatMap(filePath => {
    const {rootNode} = parser.parse(readText(filePath));
    if (!rootNode.hasError) {
      return [];
    }
    const {row, column} = findFirstErrorNode(rootNode).startPosition;
    return [`${filePath}:${row + 1}:${column + 1} has a syntax error`];
  });
}

function findFirstErrorNode(node) {
  const child = node.children.find(candidate => candidate.hasError);
  return child ? findFirstErrorNode(child) : node;
}
