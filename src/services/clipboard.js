import { getStringAsync } from 'expo-clipboard';

export const clipboard = {
  readText: () => getStringAsync(),
};
