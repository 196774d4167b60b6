import { getRandomValues } from 'expo-crypto';

// uuid reads this global, which Hermes does not provide.
globalThis.crypto ??= { getRandomValues };
