import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { readFileSync } from 'node:fs';
import { APP_DIRECTORY, findFiles } from './iosFiles';

const ENGINE_DIRECTORY = 'modules/media-engine/ios';
const BINDING_DIRECTORY = 'modules/media-engine/nitrogen/generated/ios/swift';
const NETWORK_API_PATTERN = /\b(URLSession|NWConnection|WKWebView|CFStream\w*)\b/;

function parseFile(path: string): SgNode {
  return parse('swift', readFileSync(path, 'utf8')).root();
}

/** The parser recovers from an error with an `ERROR` node, or with an empty token that it assumes. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  const isAssumedToken = node.isLeaf() && node.text() === '' && !node.isNamed();
  return node.kind() === 'ERROR' || isAssumedToken
    ? [node]
    : node.children().flatMap(findSyntaxErrors);
}

function checkFile(path: string): string[] {
  const root = parseFile(path);
  const networkApi = NETWORK_API_PATTERN.exec(root.text());
  return [
    ...findSyntaxErrors(root).map(node => `${path}:${node.range().start.line + 1}: syntax error`),
    ...(networkApi ? [`${path} uses the network API ${networkApi[0]}`] : []),
  ];
}

function normalizeSignature(source: string): string {
  return source.replace(/\s/g, '').replace(/->Void$/, '');
}

/** Compares each method of a generated protocol with the class that implements it. */
function checkConformance(bindingPath: string): string[] {
  const className = bindingPath.replace(/^.*\/(\w+)Spec\.swift$/, '$1');
  const implementation = normalizeSignature(
    readFileSync(`${ENGINE_DIRECTORY}/${className}.swift`, 'utf8'),
  );
  return parseFile(bindingPath)
    .findAll({ rule: { kind: 'protocol_function_declaration' } })
    .filter(method => !implementation.includes(`${normalizeSignature(method.text())}{`))
    .map(method => `${className} does not implement ${method.text()}`);
}

export function checkSwiftSyntax(): string[] {
  registerDynamicLanguage({ swift });
  const sourcePaths = [APP_DIRECTORY, ENGINE_DIRECTORY].flatMap(directory =>
    findFiles(directory, '.swift'),
  );
  return [
    ...sourcePaths.flatMap(checkFile),
    ...findFiles(BINDING_DIRECTORY, 'Spec.swift').flatMap(checkConformance),
  ];
}
