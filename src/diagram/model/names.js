import { z } from 'zod';

export const MAX_NAME_LENGTH = 100;

/** The name of a folder, project, diagram or attribute. Messages are translation keys. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'common.nameRequired')
  .refine(name => [...name].length <= MAX_NAME_LENGTH, 'common.nameTooLong');

/** Shortens `name`, between code points, so that it fits the limit together with `suffix`. */
export function fitName(name, suffix = '') {
  const maxLength = MAX_NAME_LENGTH - [...suffix].length;
  return [...name.trim()].slice(0, maxLength).join('').trimEnd() + suffix;
}
