import {z} from 'zod';
import {CLUB_IDS} from '@/constants/clubs';
import {MAX_SHOT_NAME_LENGTH} from '@/constants/history';
import {INPUT_RANGES} from '@/constants/inputs';
import {
  CHART_VIEWS,
  HANDEDNESS_OPTIONS,
  UNIT_OPTIONS,
} from '@/constants/settings';
import type {SavedShot} from '@/types/savedShot';
import type {Settings} from '@/types/settings';
import type {InputName} from '@/types/shot';

/** The valid part of a stored state. isFullyValid is false if anything was dropped. */
export interface ValidatedState<State> {
  state: State | undefined;
  isFullyValid: boolean;
}

export type StateValidator<State> = (
  storedState: Record<string, unknown>,
) => ValidatedState<State>;

function createInputSchema(name: InputName) {
  const {min, max, step} = INPUT_RANGES[name];
  return z.number().min(min).max(max).multipleOf(step);
}

const savedShotSchema: z.ZodType<SavedShot> = z.object({
  id: z.string().min(1),
  name: z.string().min(1).max(MAX_SHOT_NAME_LENGTH),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  inputs: z.object({
    faceDeg: createInputSchema('faceDeg'),
    pathDeg: createInputSchema('pathDeg'),
    loftDeg: createInputSchema('loftDeg'),
    attackDeg: createInputSchema('attackDeg'),
    ballSpeedMph: createInputSchema('ballSpeedMph'),
    spinRpm: createInputSchema('spinRpm'),
    clubId: z.enum(CLUB_IDS),
    handedness: z.enum(HANDEDNESS_OPTIONS),
  }),
  carryM: z.number(),
  lateralM: z.number(),
  apexM: z.number(),
  label: z.string(),
});

const settingsSchema = z.strictObject({
  handedness: z.enum(HANDEDNESS_OPTIONS),
  units: z.enum(UNIT_OPTIONS),
  ghostDefault: z.boolean(),
  defaultClubId: z.enum(CLUB_IDS),
  lastView: z.enum(CHART_VIEWS),
}) satisfies z.ZodType<Settings>;

const partialSettingsSchema = settingsSchema.partial();

/** Validates each record separately, so that one invalid record does not drop the others. */
export const validateHistory: StateValidator<{shots: SavedShot[]}> = ({
  shots: records,
}) => {
  if (!Array.isArray(records)) {
    return {state: undefined, isFullyValid: false};
  }
  const shots = records.flatMap(
    record => savedShotSchema.safeParse(record).data ?? [],
  );
  return {state: {shots}, isFullyValid: shots.length === records.length};
};

/** Validates each field separately. The store keeps its default for a missing or invalid field. */
export const validateSettings: StateValidator<
  Partial<Settings>
> = storedState => {
  const entries = Object.entries(storedState);
  const validEntries = entries.filter(
    ([field, value]) =>
      partialSettingsSchema.safeParse({[field]: value}).success,
  );
  return {
    state: Object.fromEntries(validEntries),
    isFullyValid: validEntries.length === entries.length,
  };
};
