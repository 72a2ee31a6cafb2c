import {z} from 'zod';
import type {StateValidator, ValidatedState} from './schemas';

/** docs/storage.md describes the format and how to change it. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  state: z.record(z.string(), z.unknown()),
});

const newerEnvelopeSchema = z.object({version: z.number().gt(FORMAT_VERSION)});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function serializeState(state: object): string {
  return JSON.stringify({version: FORMAT_VERSION, state});
}

/** Throws if text has a version above FORMAT_VERSION. */
export function deserializeState<State>(
  text: string,
  validateState: StateValidator<State>,
): ValidatedState<State> {
  const json = parseJson(text);
  const newerEnvelope = newerEnvelopeSchema.safeParse(json).data;
  if (newerEnvelope) {
    throw new Error(
      `Stored version ${newerEnvelope.version} exceeds FORMAT_VERSION ${FORMAT_VERSION}`,
    );
  }
  const envelope = envelopeSchema.safeParse(json).data;
  return envelope
    ? validateState(envelope.state)
    : {state: undefined, isFullyValid: false};
}
