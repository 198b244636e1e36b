import { ThemeProvider } from '@shopify/restyle/dist/context';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import i18n from './i18n';
import { Root } from './src/app/Root';
import { queryClient } from './src/services/queryClient';
import { usePreferences } from './src/store/preferences';
import { themes } from './src/styles/theme';
import { TranslateContext } from './src/translation/useT';

export default function App(): ReactElement {
  const theme = usePreferences(state => state.theme);
  const { t } = useTranslation(undefined, { i18n });
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <TranslateContext value={t}>
          <ThemeProvider theme={themes[theme]}>
            <QueryClientProvider client={queryClient}>
              <StatusBar
                barStyle={theme === 'dark' ? 'light-content' : 'dark-content'}
              />
              <Root />
            </QueryClientProvider>
          </ThemeProvider>
        </TranslateContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
