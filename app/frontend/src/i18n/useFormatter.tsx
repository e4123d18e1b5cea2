import { useCalendars, useLocales } from 'expo-localization';
import { createContext, use, useMemo, type ReactNode } from 'react';

import { createFormatter, type Formatter } from './formatter';

const FormatterContext = createContext<Formatter | null>(null);

/** Provides a formatter for the device's locale and clock format. */
export function FormatterProvider({ children }: { children: ReactNode }): ReactNode {
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const formatter = useMemo(
    () => createFormatter(languageTag, uses24hourClock),
    [languageTag, uses24hourClock],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('useFormatter requires a FormatterProvider');
  return formatter;
}
