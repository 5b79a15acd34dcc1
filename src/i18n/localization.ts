// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n, type TFunction } from 'i18next';

import { LANGUAGES, type Language, type LanguageSetting } from '../domain/settings';

import { de } from './de/catalog';
import { en } from './en/catalog';
import { createFormatter, type Formatter } from './formatter';
import { ro } from './ro/catalog';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const CATALOGS = { en, ro, de } satisfies Record<Language, object>;

/** The regional formats of a language that the phone is not set to. */
const DEFAULT_LANGUAGE_TAGS: Record<Language, string> = { en: 'en-GB', ro: 'ro-RO', de: 'de-DE' };

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ro: 'Română',
  de: 'Deutsch',
};

export interface Localization extends Formatter {
  languageTag: string;
  i18n: I18n;
  t: TFunction;
}

const MAX_QUOTED_TITLE_LENGTH = 40;

const localizations = new Map<string, Localization>();

function findLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find((language) => language === languageTag.split('-')[0]);
}

/** For `{{title, short}}`, where a long title would push the rest of a sentence out of view. */
function shortenTitle(title: string): string {
  const characters = Array.from(title);
  if (characters.length <= MAX_QUOTED_TITLE_LENGTH) return title;
  return `${characters.slice(0, MAX_QUOTED_TITLE_LENGTH).join('').trimEnd()}…`;
}

function createLocalization(language: Language, languageTag: string): Localization {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: CATALOGS[language] } },
    initAsync: false,
    // The output is plain text, and a title may itself contain `{{` or `$t(`.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  i18n.services.formatter?.add('short', shortenTitle);
  return { ...createFormatter(languageTag), languageTag, i18n, t: i18n.t };
}

/** Returns the same object for the same language and region. */
export function getLocalization(setting: LanguageSetting, deviceTags: string[]): Localization {
  const language =
    setting === 'system' ? (deviceTags.map(findLanguage).find(Boolean) ?? 'en') : setting;
  const languageTag =
    deviceTags.find((tag) => findLanguage(tag) === language) ?? DEFAULT_LANGUAGE_TAGS[language];

  const localization = localizations.get(languageTag) ?? createLocalization(language, languageTag);
  localizations.set(languageTag, localization);
  return localization;
}
