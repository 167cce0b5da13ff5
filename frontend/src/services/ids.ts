import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** A browser offers `randomUUID` only over HTTPS, and farms serve the web app over plain HTTP too. */
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
