import { checkAndroidPermissions } from './androidPermissions';
import { checkAutolinking, checkCodegen } from './autolinking';
import { checkBindings } from './bindings';
import { checkBundle } from './bundle';
import { checkIos } from './iosChecks';
import { checkKotlinSemantics, checkKotlinStyle } from './kotlin';
import { checkRuntimeApis } from './runtimeApis';

/** Every check runs without a platform SDK, from the repository root, and throws on failure. */
const CHECKS = new Map<string, () => void | Promise<void>>([
  ['bindings', checkBindings],
  ['codegen', checkCodegen],
  ['autolinking', checkAutolinking],
  ['android-permissions', checkAndroidPermissions],
  ['ktlint', checkKotlinStyle],
  ['kotlinc', checkKotlinSemantics],
  ['ios', checkIos],
  ['runtime-apis', checkRuntimeApis],
  ['bundle-android', () => checkBundle('android')],
  ['bundle-ios', () => checkBundle('ios')],
]);

async function runChecks(requestedNames: string[]): Promise<void> {
  const unknownNames = requestedNames.filter(name => !CHECKS.has(name));
  if (unknownNames.length > 0) {
    console.error(`Unknown check: ${unknownNames.join(', ')}`);
    console.error(`Usage: npm run check:native -- [${[...CHECKS.keys()].join(' | ')}]...`);
    process.exitCode = 2;
    return;
  }

  for (const [name, runCheck] of CHECKS) {
    if (requestedNames.length > 0 && !requestedNames.includes(name)) {
      continue;
    }
    try {
      await runCheck();
      console.log(`PASS ${name}`);
    } catch (error) {
      console.error(`FAIL ${name}\n${error instanceof Error ? error.message : String(error)}\n`);
      process.exitCode = 1;
    }
  }
}

void runChecks(process.argv.slice(2));
