import { randomUUID } from 'expo-crypto';

/** Returns a random UUID for a new record. */
export function createId() {
  return randomUUID();
}
