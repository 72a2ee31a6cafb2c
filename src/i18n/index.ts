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

// The default compiles a regular expression for each placeholder on every call.
i18n.interpolate = ({placeholder}, message, parameters) =>
  message.replace(placeholder, (_match, name) => String(parameters[name]));

/** Most lookups during a drag have no parameters. */
const getStaticText = weakMapMemoize((key: TranslationKey) => i18n.t(key));

export function translate(
  key: TranslationKey,
  parameters?: Record<string, string | number>,
): string {
  return parameters ? i18n.t(key, parameters) : getStaticText(key);
}
