import type { Addresses } from '../device';

export const addresses: Addresses = {
  query: () => location.search,
  push: () => history.pushState(null, ''),
  onMove(listener) {
    addEventListener('popstate', listener);
    return () => removeEventListener('popstate', listener);
  },
};
