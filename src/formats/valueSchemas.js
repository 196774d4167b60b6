// How the values that BPMN and Laneway files share are read from text.
import { z } from 'zod';

export const numberSchema = z.string().trim().min(1).pipe(z.coerce.number());

/** Reads the value of a custom attribute, by the `dataType` of its definition. */
export const ATTRIBUTE_VALUE_SCHEMAS = {
  text: z.string(),
  number: numberSchema,
  boolean: z.stringbool(),
  date: z.iso.date(),
  choice: z.string(),
};

export const dataTypeSchema = z.enum(Object.keys(ATTRIBUTE_VALUE_SCHEMAS));
