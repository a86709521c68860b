import { useSyncExternalStore } from 'react';

const listeners = new Set();
let currentOffset = 0;

function subscribeToOffset(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function setOffset(offset) {
  currentOffset = offset;
  listeners.forEach((listener) => listener());
}

/** Moves toasts up by `offset`, clear of a floating control. Returns the function that undoes it. */
export function raiseToasts(offset) {
  setOffset(offset);
  return () => setOffset(0);
}

/** Returns the offset of `raiseToasts`, or 0. */
export function useToastOffset() {
  return useSyncExternalStore(subscribeToOffset, () => currentOffset);
}
