import { languages } from '@asthma-diary/core/wording/messages';
import { createWording } from '@asthma-diary/core/wording/wording';
import { useLocales } from 'expo-localization';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { setPageLanguage } from '@/platform/page';
import { useSystemTextScale } from '@/platform/textScale';
import { palettes, ThemeContext } from '@/ui/theme';
import { WordingContext } from '@/ui/wording';
import { usePreferences } from './preferences';

function useChosenWording() {
  const locales = useLocales();
  const systemLanguage = locales.flatMap(({ languageCode }) =>
    languages.filter((own) => own === languageCode),
  )[0];
  const region = locales[0].regionCode ?? undefined;
  const language = usePreferences((chosen) => chosen.language) ?? systemLanguage ?? 'en';
  const weightUnit = usePreferences((chosen) => chosen.weightUnit) ?? (region === 'US' ? 'lb' : 'kg');
  useEffect(() => setPageLanguage(language), [language]);
  return useMemo(() => createWording({ language, region, weightUnit }), [language, region, weightUnit]);
}

/** Provides the language, colours and text size. */
export function Appearance({ children }: { children: ReactNode }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const textScale = Math.min(2, Math.max(1, useSystemTextScale()));
  const theme = useMemo(
    () => ({ scheme, colors: palettes[scheme], textScale }) as const,
    [scheme, textScale],
  );
  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: palettes[scheme].background } };
  }, [scheme]);

  return (
    <WordingContext value={useChosenWording()}>
      <ThemeContext value={theme}>
        <ThemeProvider value={navigationTheme}>
          <StatusBar style="auto" />
          {children}
        </ThemeProvider>
      </ThemeContext>
    </WordingContext>
  );
}
