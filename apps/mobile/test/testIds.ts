import { join } from 'node:path';

import ts from 'typescript';

const APP_FOLDER = join(import.meta.dirname, '..');

/** Every number reads as this, so `step-5` is found in `step-${number}`. */
const NUMBER = '#';
/** Text that only the running app knows. */
const UNKNOWN = '?';

/** The test ids that the app gives out, and those that the Detox tests name, read from the source. */
export function readTestIds() {
  const appFiles = ts.sys.readDirectory(join(APP_FOLDER, 'src'), ['.ts', '.tsx'], ['**/*.test.*']);
  const detoxFiles = ts.sys.readDirectory(join(APP_FOLDER, 'e2e'), ['.ts']);

  const config = ts.readJsonConfigFile(join(APP_FOLDER, 'tsconfig.source.json'), ts.sys.readFile);
  const { options } = ts.parseJsonSourceFileConfigFileContent(config, ts.sys, APP_FOLDER);
  const program = ts.createProgram([...appFiles, ...detoxFiles], options);
  const checker = program.getTypeChecker();

  function idsIn(files: string[], findId: (node: ts.Node) => ts.Node | undefined) {
    const nodes = files.flatMap((file) => program.getSourceFile(file) ?? []).flatMap(nodesUnder);
    const ids = nodes.flatMap((node) => findId(node) ?? []).flatMap((id) => valuesOf(id, checker));

    return ids.map((id) => id.replace(/\d+/g, NUMBER));
  }

  return {
    given: idsIn(appFiles, (node) => givenId(node, checker)).filter((id) => !id.includes(UNKNOWN)),
    named: idsIn(detoxFiles, namedId),
  };
}

function nodesUnder(node: ts.Node): ts.Node[] {
  return [node, ...node.getChildren().flatMap(nodesUnder)];
}

/** The value of a prop, a property or an argument that is called `testID`. */
function givenId(node: ts.Node, checker: ts.TypeChecker) {
  if (ts.isJsxAttribute(node) || ts.isPropertyAssignment(node)) {
    return node.name.getText() === 'testID' ? node.initializer : undefined;
  }
  if (!ts.isCallExpression(node)) return undefined;

  const callee = checker.getSymbolAtLocation(node.expression)?.valueDeclaration;
  const parameters = callee && ts.isFunctionDeclaration(callee) ? callee.parameters : [];
  return node.arguments.find((_, index) => parameters[index]?.name.getText() === 'testID');
}

function namedId(node: ts.Node) {
  const isMatcher = ts.isCallExpression(node) && node.expression.getText() === 'by.id';
  return isMatcher ? node.arguments[0] : undefined;
}

/** Each text that an expression's type allows: `add-${kind}` is "add-drum" or "add-instrument". */
function valuesOf(node: ts.Node, checker: ts.TypeChecker): string[] {
  if (ts.isStringLiteral(node)) return [node.text];
  if (ts.isJsxExpression(node) && node.expression) return valuesOf(node.expression, checker);

  if (ts.isConditionalExpression(node)) {
    return [node.whenTrue, node.whenFalse].flatMap((branch) => valuesOf(branch, checker));
  }

  if (ts.isTemplateExpression(node)) {
    let texts = [node.head.text];
    for (const { expression, literal } of node.templateSpans) {
      const values = valuesOf(expression, checker);
      texts = texts.flatMap((start) => values.map((value) => start + value + literal.text));
    }
    return texts;
  }

  const type = checker.getTypeAtLocation(node);
  return (type.isUnion() ? type.types : [type]).map((option) => {
    if (option.isStringLiteral()) return option.value;
    return option.flags & ts.TypeFlags.NumberLike ? NUMBER : UNKNOWN;
  });
}
