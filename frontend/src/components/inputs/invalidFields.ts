import { createContext, useContext, useEffect, useRef } from 'react';
import type { View } from 'react-native';

/** The mounted fields of the enclosing form that have an error. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

/** Returns a ref whose view is in InvalidFieldsContext while `isInvalid` is true. */
export function useInvalidFieldRef(isInvalid: boolean) {
  const invalidFields = useContext(InvalidFieldsContext);
  const ref = useRef<View>(null);
  useEffect(() => {
    const field = ref.current;
    if (!isInvalid || !field) return;
    invalidFields?.add(field);
    return () => void invalidFields?.delete(field);
  }, [isInvalid, invalidFields]);
  return ref;
}
