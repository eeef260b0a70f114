import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { Problem } from '@core/model';

import { type Language, type Texts, textsIn } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

declare module '@core/model/problem' {
  interface ProblemRegistry {
    code: ParseKeys;
  }
}

const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: textsIn('en') }, de: { translation: textsIn('de') } },
  initAsync: false,
  // Texts go to native views and to speech, never into markup.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;

let regionalLocale = 'en-GB';

export const language = (): Language => (i18n.language === 'de' ? 'de' : 'en');

/** For numbers, clocks and dates: the app's language as the rider's region writes it. */
export const locale = (): string => regionalLocale;

/** Takes the first of the device's languages that the app speaks. */
export function chooseLanguage(deviceTags: readonly string[]): void {
  regionalLocale = deviceTags.find((tag) => /^(en|de)\b/.test(tag)) ?? 'en-GB';
  void i18n.changeLanguage(regionalLocale.slice(0, 2));
}

/** What to tell the rider about anything that was thrown. */
export function explain(error: unknown): string {
  if (error instanceof Problem) return t(error.code, { replace: error.details, defaultValue: error.code });
  return t('problem.unexpected', { cause: error instanceof Error ? error.message : String(error) });
}

/** A heading such as "Routing unavailable", followed by its cause. */
export const withCause = (message: string, error: unknown): string =>
  t('common.withCause', { message, cause: explain(error) });
