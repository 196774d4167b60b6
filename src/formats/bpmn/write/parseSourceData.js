import { z } from 'zod';
import { isQualifiedName } from '../../xml/xmlNames';

const nameSchema = z.string().refine(isQualifiedName);
const elementSchema = z.object({
  name: nameSchema,
  attributes: z.record(nameSchema, z.string()),
  children: z.array(z.union([z.lazy(() => elementSchema), z.string()])),
});

const sourceDataSchema = z
  .object({
    namespaces: z.record(
      z.string().refine(prefix => isQualifiedName(`xmlns:${prefix}`)),
      z.string().min(1),
    ),
    definitions: elementSchema,
    collaboration: elementSchema,
    process: elementSchema,
    element: elementSchema,
    figureAttributes: elementSchema.shape.attributes,
    calledProcessId: z.string(),
    isPoolless: z.boolean(),
    isListedInLane: z.boolean(),
    isDefault: z.boolean(),
    isAcrossScopes: z.boolean(),
  })
  .partial();

/**
 * Returns a deep copy of the entity's `sourceData` that the exporter may change. It is {} when there is
 * none, or when it is not what the importer writes, as in a hand-edited Laneway file.
 */
export function parseSourceData({ sourceData }) {
  return (sourceData && sourceDataSchema.safeParse(sourceData).data) ?? {};
}
