import { v5 as createNameBasedUuid } from 'uuid';

/** Stored ids derive from this value, so it must never change. */
const INKFOLD_UUID_NAMESPACE = '6f1c2f0e-5b1d-4c53-9a57-0d8a4e7b3c21';

export type IdGenerator = () => string;

/** Returns the same UUID for the same `parts` on every device. */
export function deriveId(...parts: (string | number)[]): string {
  return createNameBasedUuid(JSON.stringify(parts), INKFOLD_UUID_NAMESPACE);
}
