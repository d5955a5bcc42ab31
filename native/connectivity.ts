import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import type { Connectivity } from '@/ports/network.port';

// An unknown state counts as connected, so that it never suppresses a request.
export const connectivity: Connectivity = {
  async isConnected() {
    const state = await getNetworkStateAsync();
    return state.isConnected !== false;
  },

  onChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected !== false));
    return () => subscription.remove();
  },
};
