import { checkHeaderNames } from './iosHeaderNames';
import { checkPropertyLists } from './iosPropertyLists';
import { checkSwiftSyntax } from './iosSwiftSyntax';
import { checkXcodeProject } from './iosXcodeProject';

/** Checks what can be checked without Xcode. Paths are relative to the repository's root. */
export async function checkIos(): Promise<void> {
  const problems = [
    ...checkSwiftSyntax(),
    ...checkXcodeProject(),
    ...checkPropertyLists(),
    ...checkHeaderNames(),
  ];
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
}
