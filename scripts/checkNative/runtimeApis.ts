import path from 'node:path';
import ts from 'typescript';
import { throwIfProblems } from './commands';

/** React Native's own TypeScript configuration lists the standard libraries that Hermes has. */
const HERMES_CONFIG_PATH = 'node_modules/@react-native/typescript-config/tsconfig.json';

/** Declared by those libraries, but absent from Hermes. */
const ABSENT_BUILT_INS = new Set(['Atomics', 'SharedArrayBuffer', 'FinalizationRegistry', 'eval']);

/** Hermes has no PluralRules; the app imports a polyfill for it. */
const INTL_MEMBERS = new Set([
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
  'PluralRules',
  'getCanonicalLocales',
]);

/** The globals beyond the language that src/ may use. React Native's network APIs are left out. */
const REACT_NATIVE_GLOBALS = new Set([
  'AbortController',
  'AbortSignal',
  'atob',
  'btoa',
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearInterval',
  'clearTimeout',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setInterval',
  'setTimeout',
]);

/** Library functions that reach the network: Linking, Image, Skia and react-native-fs. */
const NETWORK_FUNCTIONS = new Set([
  'openURL',
  'prefetch',
  'fromURI',
  'downloadFile',
  'uploadFiles',
]);

function readConfig(configPath: string): ts.ParsedCommandLine {
  const { config } = ts.readConfigFile(configPath, ts.sys.readFile);
  return ts.parseJsonConfigFileContent(config, ts.sys, path.resolve(path.dirname(configPath)));
}

/** A dependency's types can pull newer libraries into the app's program, where `tsc` accepts them. */
function getHermesLibraryPaths(): Set<string> {
  const { options } = readConfig(HERMES_CONFIG_PATH);
  const libraryDirectory = path.dirname(ts.getDefaultLibFilePath(options));
  const rootPaths = (options.lib ?? []).map(fileName => path.join(libraryDirectory, fileName));
  const program = ts.createProgram(rootPaths, { ...options, types: [] });
  return new Set(program.getSourceFiles().map(file => file.fileName));
}

function getReferences(node: ts.Node): ts.Identifier[] {
  const references: ts.Identifier[] = [];
  function visitNode(child: ts.Node): void {
    // Types are erased. A class's `extends` clause counts as a type node, but holds a value.
    const isErased = ts.isTypeNode(child) && !ts.isExpressionWithTypeArguments(child);
    if (isErased || ts.isInterfaceDeclaration(child) || ts.isTypeAliasDeclaration(child)) {
      return;
    }
    if (ts.isIdentifier(child)) {
      references.push(child);
    }
    ts.forEachChild(child, visitNode);
  }
  visitNode(node);
  return references;
}

function isAllowedReference(
  identifier: ts.Identifier,
  program: ts.Program,
  hermesLibraryPaths: Set<string>,
): boolean {
  const { text: name, parent } = identifier;
  if (NETWORK_FUNCTIONS.has(name)) {
    return false;
  }
  if (ts.isPropertyAccessExpression(parent) && parent.name === identifier) {
    if (parent.expression.getText() === 'Intl') {
      return INTL_MEMBERS.has(name);
    }
  }

  const checker = program.getTypeChecker();
  const symbol = ts.isShorthandPropertyAssignment(parent)
    ? checker.getShorthandAssignmentValueSymbol(parent)
    : checker.getSymbolAtLocation(identifier);
  const files = symbol?.declarations?.map(declaration => declaration.getSourceFile()) ?? [];
  if (files.length === 0) {
    return true;
  }
  if (files.some(file => hermesLibraryPaths.has(file.fileName))) {
    return !ABSENT_BUILT_INS.has(name);
  }
  const isGlobal = checker.resolveName(name, undefined, ts.SymbolFlags.Value, false) === symbol;
  if (isGlobal) {
    return REACT_NATIVE_GLOBALS.has(name);
  }
  return !files.every(file => program.isSourceFileDefaultLibrary(file));
}

/** The tests and the preview run on Node and Chromium, which have far more built in than Hermes. */
export function checkRuntimeApis(): void {
  const { fileNames, options } = readConfig('tsconfig.json');
  const program = ts.createProgram(fileNames, options);
  // Creating the checker sets the `parent` of every node.
  program.getTypeChecker();
  const hermesLibraryPaths = getHermesLibraryPaths();
  const problems = program
    .getSourceFiles()
    .filter(file => fileNames.includes(file.fileName) && !file.isDeclarationFile)
    .flatMap(file =>
      getReferences(file)
        .filter(identifier => !isAllowedReference(identifier, program, hermesLibraryPaths))
        .map(identifier => {
          const { line } = file.getLineAndCharacterOfPosition(identifier.getStart());
          return `${path.relative('.', file.fileName)}:${line + 1} ${identifier.text}`;
        }),
    );
  throwIfProblems('These names reach the network or are absent from Hermes:', problems);
}
