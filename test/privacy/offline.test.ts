import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '../..');

function readSource(path) {
  return readFileSync(join(ROOT_DIRECTORY, path), 'utf8');
}

function listSources(directory, extensionPattern) {
  return readdirSync(join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter(name => extensionPattern.test(name))
    .map(name => join(directory, name));
}

// `npm run check:native -- runtime-apis` checks src/ in the same way.
describe('the network', () => {
  test.each([
    {
      language: 'Swift',
      paths: ['ios/Veilcut', 'modules/media-engine/ios'].flatMap(directory =>
        listSources(directory, /\.swift$/),
      ),
      apiPattern: /\b(URLSession|URLRequest|import (Network|CloudKit|WebKit))/,
    },
    {
      language: 'Kotlin',
      paths: ['android/app/src', 'modules/media-engine/android/src'].flatMap(directory =>
        listSources(directory, /\.kt$/),
      ),
      apiPattern: /\b(javax?\.net|okhttp3|android\.webkit)\b/,
    },
  ])('is not used by our $language', ({ paths, apiPattern }) => {
    expect(paths.length).toBeGreaterThan(10);
    expect(paths.filter(path => apiPattern.test(readSource(path)))).toEqual([]);
  });

  test('permission is removed by the Android release manifest', () => {
    expect(readSource('android/app/src/release/AndroidManifest.xml')).toMatch(
      /android:name="android\.permission\.INTERNET"\s+tools:node="remove"/,
    );
  });
});

describe('the Android manifest', () => {
  const manifest = readSource('android/app/src/main/AndroidManifest.xml');

  test('switches backups off', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  test.each(['cloud-backup', 'device-transfer'])("excludes the app's files from %s", section => {
    const [, rulesName] = /android:dataExtractionRules="@xml\/(\w+)"/.exec(manifest);
    const rules = readSource(`android/app/src/main/res/xml/${rulesName}.xml`);

    const [sectionRules] = new RegExp(`<${section}>.*</${section}>`, 's').exec(rules);

    expect(sectionRules).toContain('<exclude domain="file" path="." />');
  });
});
