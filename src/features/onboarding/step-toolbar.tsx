import { useLingui } from '@lingui/react/macro';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LANGUAGE_NAMES } from '../../i18n';
import { useSetting, useStores } from '../../storage';
import { Button, IconButton, SIZE, SPACING } from '../../ui';
import { useHardwareBack } from './use-hardware-back';

/** Floats at the top of its parent. Without `onBack` it has only the language switch. */
export function StepToolbar({ onBack }: { onBack?: () => void }): ReactNode {
  return (
    <View style={[styles.toolbar, onBack && styles.toolbarWithBack]}>
      {onBack && <BackButton onPress={onBack} />}
      <LanguageSwitch />
    </View>
  );
}

function BackButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useLingui();
  useHardwareBack(onPress);
  return <IconButton icon={CaretLeftIcon} label={t`Back`} isDirectional onPress={onPress} />;
}

function LanguageSwitch(): ReactNode {
  const { settings } = useStores();
  const language = useSetting('language') === 'ar' ? 'en' : 'ar';
  return (
    <Button
      label={LANGUAGE_NAMES[language]}
      icon={TranslateIcon}
      variant="neutral"
      isCompact
      onPress={() => settings.updateState({ language })}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    top: SPACING.xs,
    start: SIZE.screenMargin,
    end: SIZE.screenMargin,
    flexDirection: 'row',
    justifyContent: 'flex-end',
  },
  toolbarWithBack: { justifyContent: 'space-between' },
});
