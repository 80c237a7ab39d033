import { createEventEmitter } from '../../../src/domain/utils/eventEmitter';

export function createExchangeFakes() {
  const arrivals = createEventEmitter();
  let share = null;
  return {
    shareInbox: {
      hasShare: () => share !== null,
      readShare: async () => share,
      clearShare() {
        share = null;
      },
      subscribe: arrivals.subscribe,
      deliverShare(fields) {
        share = { texts: [], files: [], ...fields };
        arrivals.emit();
      },
    },
  };
}
