// Writes src/config/notices.json from the app's dependencies, the packages that Metro bundles for
// either platform, and the native libraries. Run it after a dependency changes.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dependencies } from '../package.json';
import { NATIVE_LIBRARIES } from './notices/nativeLibraries';

const OUTPUT_PATH = 'src/config/notices.json';
const LICENSE_DIRECTORY = 'scripts/notices/licenses';

interface Notice {
  name: string;
  license: string;
  text: string;
}

interface PackageManifest {
  name: string;
  license?: string;
  author?: string | { name: string };
}

function listBundledPackageDirectories(platform: 'android' | 'ios'): string[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'veilcut-notices-'));
  const sourceMapPath = join(outputDirectory, 'bundle.map');
  try {
    const options = [
      ['--platform', platform],
      ['--dev', 'false'],
      ['--entry-file', 'index.js'],
      ['--bundle-output', join(outputDirectory, 'bundle.js')],
      ['--sourcemap-output', sourceMapPath],
    ];
    execFileSync('npx', ['react-native', 'bundle', ...options.flat()], { stdio: 'inherit' });
    const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
    return sources.flatMap(source => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(source) ?? []);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function createLicenseText(license: string, attribution: string): string {
  return license === 'Other'
    ? attribution
    : `${attribution}\n\n${readFileSync(join(LICENSE_DIRECTORY, `${license}.txt`), 'utf8')}`;
}

function readPackageNotice(directory: string): Notice {
  const { name, license, author }: PackageManifest = JSON.parse(
    readFileSync(join(directory, 'package.json'), 'utf8'),
  );
  if (!license) {
    throw new Error(`${directory}/package.json has no "license" field`);
  }
  const fileName = readdirSync(directory).find(entry => /^licen[cs]e(\.|$)/i.test(entry));
  if (fileName) {
    return { name, license, text: readFileSync(join(directory, fileName), 'utf8') };
  }
  const authorName = typeof author === 'object' ? author.name : author?.replace(/\s*[<(].*/, '');
  const attribution = `Copyright (c) ${authorName ?? `the authors of ${name}`}`;
  return { name, license, text: createLicenseText(license, attribution) };
}

/** Licence files are wrapped for 80 columns, which a phone would wrap a second time. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function generateNotices(): void {
  const packageDirectories = new Set([
    ...Object.entries(dependencies)
      .filter(([, version]) => !version.startsWith('file:'))
      .map(([name]) => join('node_modules', name)),
    ...listBundledPackageDirectories('android'),
    ...listBundledPackageDirectories('ios'),
  ]);
  const notices = [
    ...[...packageDirectories].map(readPackageNotice),
    ...NATIVE_LIBRARIES.map(({ name, license, attribution }) => ({
      name,
      license,
      text: createLicenseText(license, attribution),
    })),
  ].map(notice => ({ ...notice, text: unwrapParagraphs(notice.text) }));

  const sortedNotices = [...new Map(notices.map(notice => [notice.name, notice])).values()].sort(
    (first, second) =>
      first.name.replace('@', '').localeCompare(second.name.replace('@', ''), 'en'),
  );
  const licenseTexts = [...new Set(sortedNotices.map(({ text }) => text))];
  const libraries = sortedNotices.map(({ name, license, text }) => ({
    name,
    license,
    textIndex: licenseTexts.indexOf(text),
  }));
  writeFileSync(OUTPUT_PATH, `${JSON.stringify({ libraries, licenseTexts }, null, 2)}\n`);
  console.log(`Wrote ${libraries.length} notices to ${OUTPUT_PATH}`);
}

generateNotices();
