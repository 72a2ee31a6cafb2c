import {weakMapMemoize} from '@reduxjs/toolkit';
import {I18n} from 'i18n-js';
import {en} from './en';

/** The dotted paths of the strings in Tree, such as "units.yards". */
type StringPaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? Key
    : `${Key}.${StringPaths<Tree[Key]>}`;
}[keyof Tree & string];

type TranslationKey = StringPaths<typeof en>;

const i18n = new I18n({en});

// i18n.t is too slow for a drag: every call resolves the locale and compiles a regular expression for each placeholder.
// It is called only for an unknown key, for which it returns a "[missing …]" text.
const getMessage = weakMapMemoize(
  (key: TranslationKey): string => i18n.get(key) ?? i18n.t(key),
);

/** Substitutes parameters for the {{placeholders}} of a message. It applies no plural rules. */
export function translate(
  key: TranslationKey,
  parameters: Record<string, string | number> = {},
): string {
  const message = getMessage(key);
  // Most lookups during a drag have no placeholder.
  return message.includes('{{')
    ? message.replace(i18n.placeholder, (placeholder, name) =>
        String(
          parameters[name] ??
            i18n.missingPlaceholder(i18n, placeholder, message, parameters),
        ),
      )
    : message;
}
