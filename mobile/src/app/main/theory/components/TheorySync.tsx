import { useTheorySync } from '../../../../hooks/theory/useTheorySync';

export function TheorySync(): null {
  useTheorySync();
  return null;
}
