import {z} from 'zod';
import {CLUB_IDS} from '@/constants/clubs';
import {MAX_SHOT_NAME_LENGTH} from '@/constants/history';
import {INPUT_RANGES} from '@/constants/inputs';
import {
  CHART_VIEWS,
  DRIVER_SPEED_RANGE,
  HANDEDNESS_OPTIONS,
  UNIT_OPTIONS,
} from '@/constants/settings';
import type {NumericRange} from '@/types/numericRange';
import type {SavedShot} from '@/types/savedShot';
import type {Settings} from '@/types/settings';

/** The valid part of a stored state. isFullyValid is false if anything was dropped. */
export interface ValidatedState<State> {
  state: State | undefined;
  isFullyValid: boolean;
}

export type StateValidator<State> = (
  storedState: Record<string, unknown>,
) => ValidatedState<State>;

function createRangeSchema({min, max, step}: NumericRange) {
  return z.number().min(min).max(max).multipleOf(step);
}

const savedShotSchema: z.ZodType<SavedShot> = z.object({
  id: z.string().min(1),
  name: z.string().min(1).max(MAX_SHOT_NAME_LENGTH),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  inputs: z.object({
    faceDeg: createRangeSchema(INPUT_RANGES.faceDeg),
    pathDeg: createRangeSchema(INPUT_RANGES.pathDeg),
    loftDeg: createRangeSchema(INPUT_RANGES.loftDeg),
    attackDeg: createRangeSchema(INPUT_RANGES.attackDeg),
    ballSpeedMph: createRangeSchema(INPUT_RANGES.ballSpeedMph),
    spinRpm: createRangeSchema(INPUT_RANGES.spinRpm),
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
  driverClubSpeedMph: createRangeSchema(DRIVER_SPEED_RANGE),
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
