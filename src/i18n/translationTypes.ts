import type { en } from './locales/en';

/** Every key of the English text, so that a missing or a stray key fails the type check. */
export type Translations = typeof en;

type WithoutSingular<Texts> = Texts extends string
  ? string
  : { [Key in keyof Texts as Exclude<Key, `${string}_one`>]: WithoutSingular<Texts[Key]> };

/** For a language with one plural form, `other`. */
export type SingleFormTranslations = WithoutSingular<Translations>;
