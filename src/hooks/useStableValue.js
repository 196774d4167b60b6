import { useState } from 'react';
import { isDeepEqual } from '../diagram/isDeepEqual';

/** Returns the same reference for as long as `value` stays deeply equal, so that `memo` can skip a render. */
export function useStableValue(value) {
  const [stableValue, setStableValue] = useState(value);
  if (isDeepEqual(stableValue, value)) {
    return stableValue;
  }
  setStableValue(value);
  return value;
}
