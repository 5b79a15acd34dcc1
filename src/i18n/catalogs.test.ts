import { de } from './de/catalog';
import { en } from './en/catalog';
import { ro } from './ro/catalog';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function listMessages(node: object, prefix = ''): [key: string, message: string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${name}`, value]]
      : listMessages(value, `${prefix}${name}.`),
  );
}

function removePluralSuffix(key: string): string {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}

/** A singular may spell out its count, so `count` is left out for it. */
function listPlaceholders(key: string, message: string): string[] {
  const placeholders = [...new Set(message.match(/\{\{.*?\}\}/g))].sort();
  return placeholders.filter((name) => !(key.endsWith('_one') && name === '{{count}}'));
}

const ENGLISH_MESSAGES = new Map(listMessages(en));

describe.each([
  { language: 'en', catalog: en, pluralForms: ['one', 'other'] },
  { language: 'de', catalog: de, pluralForms: ['one', 'other'] },
  { language: 'ro', catalog: ro, pluralForms: ['one', 'few', 'other'] },
])('the $language catalog', ({ catalog, pluralForms }) => {
  const messages = listMessages(catalog);

  it('has every key, in each plural form of the language', () => {
    const expectedKeys = [...ENGLISH_MESSAGES.keys()].flatMap((key) =>
      PLURAL_SUFFIX_PATTERN.test(key)
        ? pluralForms.map((form) => `${removePluralSuffix(key)}_${form}`)
        : key,
    );
    expect(messages.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has the placeholders of the English messages', () => {
    const mismatches = messages.filter(([key, message]) => {
      const englishMessage = ENGLISH_MESSAGES.get(key.replace(/_few$/, '_other')) ?? '';
      return listPlaceholders(key, message).join() !== listPlaceholders(key, englishMessage).join();
    });
    expect(mismatches).toEqual([]);
  });

  it('has no empty or untrimmed message', () => {
    expect(messages.filter(([, message]) => message === '' || message !== message.trim())).toEqual(
      [],
    );
  });
});

it('writes Romanian with the comma below, never the cedilla', () => {
  const cedillaPattern = /[st]\u0327/i;
  expect(
    listMessages(ro).filter(([, message]) => cedillaPattern.test(message.normalize('NFD'))),
  ).toEqual([]);
});
