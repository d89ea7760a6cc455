import { useLingui } from '@lingui/react/macro';
import { useFocusEffect } from 'expo-router';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { useAdhanPlayback, useStores } from '../../storage';
import { IconButton, SPACING, Text } from '../../ui';
import { ControlRow } from './control-row';

export function AdhanPreview(): ReactNode {
  const { t } = useLingui();
  const { adhan } = useStores();
  const { kind } = useAdhanPlayback();
  const isPlaying = kind === 'preview';

  // The preview must not outlast its Stop control.
  useFocusEffect(
    useCallback(
      () => () => {
        if (['preview', 'previewFailed'].includes(adhan.getState().playback.kind)) {
          adhan.setState({ playback: { kind: 'stopped' } });
        }
      },
      [adhan],
    ),
  );

  return (
    <>
      <ControlRow title={t`Listen to the adhan`}>
        <IconButton
          icon={isPlaying ? StopIcon : PlayIcon}
          label={isPlaying ? t`Stop the adhan` : t`Play the adhan`}
          variant={isPlaying ? 'primary' : 'secondary'}
          onPress={() => adhan.setState({ playback: { kind: isPlaying ? 'stopped' : 'preview' } })}
          testID="adhan-preview"
        />
      </ControlRow>
      {kind === 'previewFailed' && (
        <Text role="alert" variant="caption" color="danger" style={styles.error}>
          {t`The adhan couldn’t be played. If you are on a call, try again after it.`}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
