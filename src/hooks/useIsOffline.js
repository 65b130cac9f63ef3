import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext';

export function useIsOffline() {
  const { connectivityStore } = useServices();
  return useStore(connectivityStore, (state) => state.isOffline);
}
