import { createContext, use, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Localization } from './localization';

const LocalizationContext = createContext<Localization | null>(null);

interface LocalizationProviderProps {
  localization: Localization;
  children: ReactNode;
}

export function LocalizationProvider({
  localization,
  children,
}: LocalizationProviderProps): ReactNode {
  return (
    <LocalizationContext value={localization}>
      <I18nextProvider i18n={localization.i18n}>{children}</I18nextProvider>
    </LocalizationContext>
  );
}

/** For components that format values. One that only translates uses `useTranslation`. */
export function useLocalization(): Localization {
  const localization = use(LocalizationContext);
  if (!localization) throw new Error('useLocalization was called outside LocalizationProvider');
  return localization;
}
