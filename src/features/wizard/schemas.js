// Messages are translation keys.
import { z } from 'zod';
import {
  flattenSteps,
  MAX_LABEL_LENGTH,
  MAX_STEP_COUNT,
  needsLabel,
} from '../../diagram/wizard/steps';
import { tryReadOutline } from '../../formats/outline/readOutline';

export const LIMITS_BY_MESSAGE_KEY = {
  'wizard.errors.labelTooLong': MAX_LABEL_LENGTH,
  'wizard.errors.tooManySteps': MAX_STEP_COUNT,
};

const labelSchema = z
  .string()
  .max(MAX_LABEL_LENGTH, 'wizard.errors.labelTooLong');

const stepSchema = z
  .object({
    kind: z.string(),
    label: labelSchema,
    branches: z.array(z.object({ label: labelSchema })),
  })
  .refine(
    ({ kind, label }) => label !== '' || !needsLabel(kind),
    'wizard.errors.labelRequired',
  );

/** Holds after every action. */
export const captureSchema = z.object({
  who: labelSchema,
  recipient: labelSchema,
  steps: z.preprocess(
    flattenSteps,
    z.array(stepSchema).max(MAX_STEP_COUNT, 'wizard.errors.tooManySteps'),
  ),
});

export const finishedCaptureSchema = z.object({
  steps: z.array(stepSchema).min(1, 'wizard.errors.noSteps'),
});

export const outlineSchema = z.object({
  text: z
    .string()
    .refine(
      text => tryReadOutline(text).items.length > 0,
      'wizard.errors.noLines',
    ),
});
