import { useMemo } from 'react';
import { useLanguage } from '../translation/useT';
import { createFormat, type Format } from '../utils/format';
import { useSchool } from './useSchool';

export function useFormat(): Format {
  const language = useLanguage();
  const { timeZone } = useSchool();
  return useMemo(() => createFormat(language, timeZone), [language, timeZone]);
}
