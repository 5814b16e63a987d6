import { de } from '../../src/i18n/catalogs/de';
import { en } from '../../src/i18n/catalogs/en';
import { es } from '../../src/i18n/catalogs/es';
import { fr } from '../../src/i18n/catalogs/fr';
import { createI18n, selectLanguageTag } from '../../src/i18n/createI18n';

/** Replaces each message with the sorted list of its placeholders. */
function listPlaceholders(catalog: object) {
  return JSON.parse(JSON.stringify(catalog), (_key, value) =>
    typeof value === 'string' ? (value.match(/{{.*?}}/g) ?? []).sort() : value,
  );
}

it.each(Object.entries({ fr, es, de }))(
  'uses the English placeholders in the %s catalog',
  (_language, catalog) => {
    expect(listPlaceholders(catalog)).toMatchObject(listPlaceholders(en));
  },
);

it.each([
  ['en-US', 0, '0 points'],
  ['en-US', 1, '1 point'],
  ['en-US', 1200, '1,200 points'],
  ['fr-CA', 0, '0 point'],
  ['es-MX', 2, '2 puntos'],
  ['de-DE', 1200, '1.200 Punkte'],
])('in %s, formats %d as %s', (languageTag, count, expectedText) => {
  expect(createI18n(languageTag).t('common.points', { count })).toBe(expectedText);
});

it.each([
  [['it-IT', 'de-CH', 'en-US'], 'de-CH'],
  [['ja-JP'], 'en'],
])('selects from %j the language tag %s', (languageTags, expectedTag) => {
  expect(selectLanguageTag(languageTags)).toBe(expectedTag);
});
