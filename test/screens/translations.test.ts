import { createI18n, RESOURCES } from '../../src/i18n/createI18n';

function flattenTexts(node: object, prefix = ''): Record<string, string> {
  return Object.assign(
    {},
    ...Object.entries(node).map(([key, value]) =>
      typeof value === 'string'
        ? { [prefix + key]: value }
        : flattenTexts(value, `${prefix}${key}.`),
    ),
  );
}

function listPlaceholders(text: string): string[] {
  return (text.match(/{{.*?}}/g) ?? []).sort();
}

const ENGLISH_TEXTS = flattenTexts(RESOURCES.en);
const PLURAL_KEYS = Object.keys(ENGLISH_TEXTS)
  .filter(key => key.endsWith('_other'))
  .map(key => key.replace(/_other$/, ''));
const COUNTS = [0, 1, 2, 5, 11, 21, 100, 5000];

describe.each(Object.entries(RESOURCES))('%s', (language, resources) => {
  const texts = flattenTexts(resources);

  test('has the placeholders of the English text', () => {
    const mismatchedKeys = Object.keys(texts).filter(
      key => String(listPlaceholders(texts[key])) !== String(listPlaceholders(ENGLISH_TEXTS[key])),
    );

    expect(mismatchedKeys).toEqual([]);
  });

  test('has a plural form for every count', () => {
    const pluralRules = new Intl.PluralRules(language);
    const expectedKeys = PLURAL_KEYS.flatMap(key =>
      COUNTS.map(count => `${key}_${pluralRules.select(count)}`),
    );

    expect(expectedKeys.filter(key => !texts[key])).toEqual([]);
  });
});

test('no English text promises that every face is found or that a mask is irreversible', () => {
  const claimPattern =
    /(all|every) faces? (\w+ )?(found|covered|hidden)|irreversibl|(cannot|can't) be (reversed|recovered)|anonym|guarantee/i;

  expect(Object.values(ENGLISH_TEXTS).filter(text => claimPattern.test(text))).toEqual([]);
});

test.each([
  [['en-GB'], 1, '1 project'],
  [['de-AT'], 1, '1 Projekt'],
  [['es-419'], 2, '2 proyectos'],
  [['ja-JP'], 1, '1件のプロジェクト'],
  [['zh-Hans-CN'], 2, '2 个项目'],
  [['fr-FR', 'de-DE'], 2, '2 Projekte'],
  [['fr-FR'], 0, '0 projects'],
])('the device languages %j count %d as "%s"', (languageTags, count, expected) => {
  expect(createI18n(languageTags).t('settings:storage.projectCount', { count })).toBe(expected);
});
