import { createContext, type ReactNode, useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n, selectLanguageTag } from '../i18n/createI18n';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { useServices } from './StoreContext';
import { useRequiredContext } from './useRequiredContext';

interface LocaleContextValue extends Formatters {
  firstWeekday: number;
  uses24HourClock: boolean;
}

const LocaleContext = createContext<LocaleContextValue | undefined>(undefined);

export function LocaleProvider({ children }: { children: ReactNode }): ReactNode {
  const { lifecycle, locale } = useServices();
  const [deviceLocale, setDeviceLocale] = useState(() => locale.getLocale());
  // Android does not restart the app when its language changes.
  useEffect(
    () => lifecycle.subscribeToForeground(() => setDeviceLocale(locale.getLocale())),
    [lifecycle, locale],
  );

  const { firstWeekday, uses24HourClock } = deviceLocale;
  const languageTag = selectLanguageTag(deviceLocale.languageTags);
  const i18n = useMemo(() => createI18n(languageTag), [languageTag]);
  const value = useMemo(
    () => ({ ...createFormatters(languageTag, uses24HourClock), firstWeekday, uses24HourClock }),
    [languageTag, firstWeekday, uses24HourClock],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={value}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

export function useLocale(): LocaleContextValue {
  return useRequiredContext(LocaleContext, 'LocaleProvider');
}
