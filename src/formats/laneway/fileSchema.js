// The elements of a Laneway file, as docs/file-format.md lists them. Each schema takes a record of
// one element's attributes and, by name, arrays of its children.
import { z } from 'zod';
import { MAX_NAME_LENGTH, nameSchema } from '../../diagram/model/names';
import { MAX_NESTING_DEPTH } from '../limits';

export const ROOT_NAME = 'laneway';
export const FORMAT_VERSION = 1;
export const JSON_ELEMENT_NAMES = ['builtIn', 'sourceData'];

// `sourceData` holds XML elements, each of which takes two levels.
const MAX_JSON_DEPTH = 3 * MAX_NESTING_DEPTH;

function isWithinDepthLimit(json) {
  let values = [json];
  for (let depth = 0; depth < MAX_JSON_DEPTH && values.length > 0; depth++) {
    values = values.flatMap(value =>
      typeof value === 'object' ? Object.values(value ?? {}) : [],
    );
  }
  return values.length === 0;
}

function parseJson(text, context) {
  try {
    return JSON.parse(text);
  } catch (error) {
    context.addIssue(error.message);
    return z.NEVER;
  }
}

const createListSchema = schema => z.array(schema).prefault([]);
const areUnique = values => new Set(values).size === values.length;

const idSchema = z.string().regex(/^[A-Za-z\d][\w-]*$/);
const referenceSchema = idSchema.nullable().default(null);
const numberSchema = z.string().trim().min(1).pipe(z.coerce.number());
const tokenSchema = z.string().max(MAX_NAME_LENGTH);
const languageSchema = z.string().regex(/^[a-z]{2,3}(-[a-z\d]{1,8}){0,8}$/i);
const timestampFields = {
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
};

const localizedTextSchema = createListSchema(
  z.strictObject({ language: languageSchema, text: z.string() }),
)
  .refine(entries => areUnique(entries.map(({ language }) => language)))
  .transform(entries =>
    Object.fromEntries(
      entries
        .filter(({ text }) => text)
        .map(({ language, text }) => [language, text]),
    ),
  );

const localizedNameSchema = localizedTextSchema.pipe(
  z.record(z.string(), nameSchema),
);

const jsonElementSchema = z
  .array(
    z
      .string()
      .transform(parseJson)
      .pipe(z.record(z.string(), z.unknown()).refine(isWithinDepthLimit)),
  )
  .max(1)
  .prefault([]);
const builtInSchema = jsonElementSchema.transform(([json]) => json ?? {});
const sourceDataSchema = jsonElementSchema.transform(([json]) => json ?? null);

/** Reads the `value` of an <attribute>, by the `dataType` of its definition. */
export const ATTRIBUTE_VALUE_SCHEMAS = {
  text: z.string(),
  number: numberSchema,
  boolean: z.stringbool(),
  date: z.iso.date(),
  choice: z.string(),
};

const elementFields = {
  id: idSchema,
  type: tokenSchema,
  order: numberSchema,
  color: z
    .string()
    .regex(/^#[\dA-F]{6}$/i)
    .nullable()
    .default(null),
  label: localizedTextSchema,
  description: localizedTextSchema,
  builtIn: builtInSchema,
  sourceData: sourceDataSchema,
};

const objectSchema = z.strictObject({
  ...elementFields,
  parentId: referenceSchema,
  linkedDiagramId: referenceSchema,
  shape: tokenSchema.nullable().default(null),
  iconId: tokenSchema.nullable().default(null),
  attribute: createListSchema(
    z.strictObject({ definitionId: idSchema, value: z.string() }),
  ).refine(values => areUnique(values.map(value => value.definitionId))),
});

const edgeSchema = z.strictObject({
  ...elementFields,
  sourceId: idSchema,
  targetId: idSchema,
  arrowHead: z.enum(['none', 'open', 'filled', 'diamond']),
});

const diagramSchema = z.strictObject({
  id: idSchema,
  type: tokenSchema,
  layoutDirection: z.enum(['down', 'right']),
  order: numberSchema,
  ...timestampFields,
  name: localizedNameSchema,
  builtIn: builtInSchema,
  sourceData: sourceDataSchema,
  object: createListSchema(objectSchema),
  edge: createListSchema(edgeSchema),
});

const definitionSchema = z.strictObject({
  id: idSchema,
  objectType: tokenSchema,
  dataType: z.enum(Object.keys(ATTRIBUTE_VALUE_SCHEMAS)),
  required: z.stringbool(),
  order: numberSchema,
  name: localizedNameSchema,
  option: createListSchema(z.strictObject({ text: z.string() })),
});

const projectSchema = z
  .strictObject({
    folderId: referenceSchema,
    name: nameSchema,
    languages: z
      .string()
      .transform(text => text.trim().split(/\s+/))
      .pipe(z.array(languageSchema).refine(areUnique)),
    defaultLanguage: languageSchema,
    isContinuation: z.stringbool().optional(),
    ...timestampFields,
    sourceData: sourceDataSchema,
    attributeDefinition: createListSchema(definitionSchema),
    diagram: createListSchema(diagramSchema),
  })
  .refine(project => project.languages.includes(project.defaultLanguage), {
    path: ['defaultLanguage'],
  });

export const fileSchema = z.strictObject({
  version: z.literal(String(FORMAT_VERSION)),
  folder: createListSchema(
    z.strictObject({
      id: idSchema,
      parentId: referenceSchema,
      name: nameSchema,
      ...timestampFields,
    }),
  ),
  project: z.array(projectSchema),
});
