import { z } from 'zod';

/** Typed digits to an integer from `min` to `max`. */
export function createIntegerSchema(min: number, max: number, message: string) {
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number().min(min, message).max(max, message));
}
