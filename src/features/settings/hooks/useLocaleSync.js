export function useLocaleSync() {}
