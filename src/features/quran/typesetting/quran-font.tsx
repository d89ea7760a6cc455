import { useLingui } from '@lingui/react/macro';
import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { createRequiredContext, type FontFilesService, useServices } from '../../../services';
import { Button, loadFontProvider, ScreenScrollView, StatusView, useTheme } from '../../../ui';
import { QURAN_FONT, type Typesetter } from './paragraph';

const loadedProviders = new WeakMap<FontFilesService, SkTypefaceFontProvider>();

const [QuranFontContext, useFontProvider] =
  createRequiredContext<SkTypefaceFontProvider>('QuranFontContext');

/** For the descendants of `QuranFontLoader`. */
export function useTypesetter(): Typesetter {
  const fontProvider = useFontProvider();
  const { colors } = useTheme();
  return useMemo(() => ({ fontProvider, colors }), [fontProvider, colors]);
}

/** Renders `children` once the Quran font is loaded. A fallback font would misplace its marks. */
export function QuranFontLoader({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { fontFiles, logger } = useServices();
  const [provider, setProvider] = useState(loadedProviders.get(fontFiles));
  const [hasFailed, setHasFailed] = useState(false);
  const isLoading = provider === undefined && !hasFailed;

  useEffect(() => {
    if (!isLoading) {
      return;
    }
    loadFontProvider(fontFiles, [QURAN_FONT]).then(
      (loadedProvider) => {
        loadedProviders.set(fontFiles, loadedProvider);
        setProvider(loadedProvider);
      },
      (error: unknown) => {
        logger.logError('Loading the Quran font failed', error);
        setHasFailed(true);
      },
    );
  }, [fontFiles, isLoading, logger]);

  if (provider !== undefined) {
    return <QuranFontContext value={provider}>{children}</QuranFontContext>;
  }
  if (isLoading) {
    return (
      <ActivityIndicator
        aria-label={t`Opening the Quran`}
        color={colors.accent}
        style={styles.fill}
      />
    );
  }
  return (
    <ScreenScrollView>
      <StatusView
        icon={BookOpenTextIcon}
        title={t`The Quran can’t be shown`}
        message={t`Its font didn’t load. Free some storage space, then try again.`}
      >
        <Button label={t`Try again`} onPress={() => setHasFailed(false)} />
      </StatusView>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
