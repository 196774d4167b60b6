import { getNetworkStateAsync } from 'expo-network';

export const network = {
  async isOnline() {
    const { isInternetReachable } = await getNetworkStateAsync();
    return isInternetReachable;
  },
};
