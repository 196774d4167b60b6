// The form of an attribute definition. An option row is { storedText, text }; `storedText` is the
// value that objects hold for it, or null for a new option.
import { z } from 'zod';
import { nameSchema } from '../../diagram/model/names';
import { localizedTextSchema } from './localizedTextSchema';

export const BLANK_OPTION_ROW = { storedText: null, text: '' };

const localizedNameSchema = localizedTextSchema.superRefine((name, context) => {
  const texts = Object.values(name);
  for (const text of texts.length > 0 ? texts : ['']) {
    const { error } = nameSchema.safeParse(text);
    if (error) {
      context.addIssue({ code: 'custom', message: error.issues[0].message });
    }
  }
});

function checkOptions({ dataType, optionRows }, context) {
  if (dataType !== 'choice') {
    return;
  }
  const texts = optionRows.map(({ text }) => text);
  const addIssue = (index, message) =>
    context.addIssue({
      code: 'custom',
      path: ['optionRows', index, 'text'],
      message,
    });
  if (!texts.some(Boolean)) {
    addIssue(0, 'attributes.errors.noOptions');
  }
  texts.forEach((text, index) => {
    if (text && texts.indexOf(text) < index) {
      addIssue(index, 'attributes.errors.duplicateOption');
    }
  });
}

/** Messages are translation keys. Blank option rows are dropped. */
export const definitionSchema = z
  .object({
    objectType: z.string('attributes.errors.noObjectType'),
    name: localizedNameSchema,
    dataType: z.string(),
    required: z.boolean(),
    optionRows: z.array(
      z.object({ storedText: z.string().nullable(), text: z.string().trim() }),
    ),
  })
  .superRefine(checkOptions)
  .transform(values => {
    const optionRows = values.optionRows.filter(
      ({ text }) => text && values.dataType === 'choice',
    );
    return { ...values, optionRows, options: optionRows.map(row => row.text) };
  });

/** The form always has a row, which holds the error of an empty list. */
export function createOptionRows(options) {
  return options.length > 0
    ? options.map(text => ({ storedText: text, text }))
    : [BLANK_OPTION_ROW];
}

export function getDefinitionInputs({
  objectType,
  name = {},
  dataType = 'text',
  required = false,
  options = [],
}) {
  const optionRows = createOptionRows(options);
  return { objectType, name, dataType, required, optionRows };
}
