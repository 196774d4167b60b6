// The elements of a Laneway file, as docs/file-format.md lists them. Each schema takes a record of
// one element's attributes and, by name, arrays of its children.
import { z } from 'zod';
import { MAX_NAME_LENGTH, nameSchema } from '../../diagram/model/names';
import { MAX_NESTING_DEPTH } from '../limits';
import { dataTypeSchema, numberSchema } from '../valueSchemas';

export const ROOT_NAME = 'laneway';
export const FORMAT_VERSION = 1;
export const JSON_ELEMENT_NAMES = ['builtIn', 'sourceData'];

// `sourceData` holds XML elements, each of which takes two levels.
const MAX_JSON_DEPTH = 3 * MAX_NESTING_DEPTH;

function isWithinDepth(value, maxDepth) {
  return (
    typeof value !== 'object' ||
    value === null ||
    (maxDepth > 1 &&
      Object.values(value).every(child => isWithinDepth(child, maxDepth - 1)))
  );
}

function parseJson(text, context) {
  try {
    return JSON.parse(text);
  } catch (error) {
    context.addIssue(error.message);
    return z.NEVER;
  }
}

// `default` skips the schema for an absent element, which `prefault` would run.
const createListSchema = schema => z.array(schema).default(() => []);
const areUnique = values => new Set(values).size === values.length;
const createKeyedListSchema = (schema, key) =>
  z
    .array(schema)
    .refine(
      items => items.length === 1 || areUnique(items.map(item => item[key])),
    );

const idSchema = z.string().regex(/^[A-Za-z\d][\w-]*$/);
const referenceSchema = idSchema.nullable().default(null);
const tokenSchema = z.string().max(MAX_NAME_LENGTH);
const languageSchema = z.string().regex(/^[a-z]{2,3}(-[a-z\d]{1,8}){0,8}$/i);
const timestampFields = {
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
};

function convertToLocalizedText(entries) {
  const localizedText = {};
  for (const { language, text } of entries) {
    if (text) {
      localizedText[language] = text;
    }
  }
  return localizedText;
}

const localizedTextSchema = createKeyedListSchema(
  z.strictObject({ language: languageSchema, text: z.string() }),
  'language',
)
  .transform(convertToLocalizedText)
  .default(() => ({}));

const localizedNameSchema = localizedTextSchema.pipe(
  z.record(z.string(), nameSchema),
);

const jsonElementSchema = z
  .array(
    z
      .string()
      .transform(parseJson)
      .pipe(
        z
          .record(z.string(), z.unknown())
          .refine(json => isWithinDepth(json, MAX_JSON_DEPTH)),
      ),
  )
  .max(1)
  .transform(([json]) => json);
const builtInSchema = jsonElementSchema.default(() => ({}));
const sourceDataSchema = jsonElementSchema.default(null);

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
  attribute: createKeyedListSchema(
    z.strictObject({ definitionId: idSchema, value: z.string() }),
    'definitionId',
  ).default(() => []),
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
  dataType: dataTypeSchema,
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
