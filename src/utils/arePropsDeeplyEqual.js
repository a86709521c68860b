import { replaceEqualDeep } from '@tanstack/react-query';

/** A comparator for `memo`: plain objects and arrays by content, everything else by identity. */
export function arePropsDeeplyEqual(previousProps, nextProps) {
  return replaceEqualDeep(previousProps, nextProps) === previousProps;
}
