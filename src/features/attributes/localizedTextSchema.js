import { z } from 'zod';

/** From the input of a LocalizedTextField to a LocalizedText: trimmed, and without blank entries. */
export const localizedTextSchema = z
  .record(z.string(), z.string().trim())
  .transform(texts =>
    Object.fromEntries(Object.entries(texts).filter(([, text]) => text)),
  );
