import { LANGUAGES, type VoiceLanguage } from './languages';

const tagOf = (locale: string): string => locale.toLowerCase().replace(/_/g, '-');

/** The best of the offered locales for a language: the device's region, then the usual one, then any. */
export function pickLocale(
  language: VoiceLanguage,
  offered: readonly string[],
  deviceLocale: string,
): string | undefined {
  const region = /^\w+(?:-\w{4})?-(\w+)/.exec(tagOf(deviceLocale))?.[1];
  const find = (wanted: string): string | undefined => offered.find((each) => tagOf(each) === tagOf(wanted));
  return (
    find(`${language}-${region}`) ??
    find(LANGUAGES[language].locale) ??
    offered.find((each) => tagOf(each).split('-')[0] === language)
  );
}
