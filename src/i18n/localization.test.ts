import type { LanguageSetting } from '../domain/settings';

import { getLocalization } from './localization';

it.each<[LanguageSetting, string[], string]>([
  ['system', ['de-AT', 'en-US'], 'de-AT'],
  ['system', ['fr-FR', 'ro-MD'], 'ro-MD'],
  ['system', ['fr-FR'], 'en-GB'],
  ['system', [], 'en-GB'],
  ['de', ['en-US'], 'de-DE'],
  ['de', ['en-US', 'de-CH'], 'de-CH'],
  ['en', ['en-US'], 'en-US'],
])('resolves the setting %s on a phone with %j to %s', (setting, deviceTags, expectedTag) => {
  expect(getLocalization(setting, deviceTags).languageTag).toBe(expectedTag);
});

it('keeps each localization in its own language', () => {
  const localizations = (['en', 'de', 'ro'] as const).map((language) =>
    getLocalization(language, []),
  );
  expect(localizations.map(({ t }) => t('item.type.product'))).toEqual([
    'Product',
    'Produkt',
    'Produs',
  ]);
});

it('returns the same object for the same language and region', () => {
  expect(getLocalization('system', ['de-DE'])).toBe(getLocalization('de', ['en-US']));
});

describe.each(['{{x}}', '{{title}}', '{{date}}', '$t(common.save)', '$& $1 $$', '<b> & "q"'])(
  'the title %s',
  (title) => {
    const { t } = getLocalization('en', []);

    it('stays verbatim in a message', () => {
      expect(t('editor.saved', { title })).toBe(`“${title}” saved`);
    });

    it('stays verbatim before another placeholder', () => {
      expect(t('home.nothingDue.next', { title, date: '20 Feb' })).toBe(
        `Next up: ${title}, 20 Feb`,
      );
    });
  },
);

describe('without a native Intl.PluralRules, as on Hermes', () => {
  const nativeDescriptor = Object.getOwnPropertyDescriptor(Intl, 'PluralRules') ?? {};
  let getPolyfilledLocalization = getLocalization;

  beforeAll(() => {
    Reflect.deleteProperty(Intl, 'PluralRules');
    jest.isolateModules(() => {
      getPolyfilledLocalization = jest.requireActual('./localization').getLocalization;
    });
  });

  afterAll(() => {
    Object.defineProperty(Intl, 'PluralRules', nativeDescriptor);
  });

  it.each([
    ['ro', 1, '1 zi'],
    ['ro', 7, '7 zile'],
    ['ro', 19, '19 zile'],
    ['ro', 30, '30 de zile'],
    ['ro', 101, '101 zile'],
    ['de', 1, '1 Tag'],
    ['de', 7, '7 Tage'],
  ] as const)('counts in %s %i as "%s"', (language, count, expectedText) => {
    const { t } = getPolyfilledLocalization(language, []);
    expect(t('common.duration.day', { count })).toBe(expectedText);
  });
});

it('shortens a long title that a sentence quotes', () => {
  const { t } = getLocalization('en', []);
  expect(t('editor.saved', { title: 'x'.repeat(120) })).toBe(`“${'x'.repeat(40)}…” saved`);
});
