/** In UTF-16 code units, as TextInput's maxLength counts them. */
export const MAX_SHOT_NAME_LENGTH = 40;

/** Keeps the stored value under 1 MB; Android writes a larger value but may fail to read it. */
export const MAX_SAVED_SHOT_COUNT = 1500;
