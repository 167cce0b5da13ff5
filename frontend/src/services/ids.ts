import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

/** It starts with the time, so a queue of records lands on a few pages of the server's index and not on a thousand. */
export const newId = (): string => v7({ random: getRandomValues(new Uint8Array(16)) });
