import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import { useServices } from '../../hooks/useServices';
import type { PlayerControls } from '../../services/interfaces';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface ExportedVideoProps {
  path: string;
}

/** Plays the exported file itself, so that the user checks what others will see. */
export function ExportedVideo({ path }: ExportedVideoProps) {
  const { t } = useTranslation(['export', 'common']);
  const { PlayerView } = useServices().playback;
  const playerRef = useRef<PlayerControls>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  useAppStateListener(() => setIsPlaying(false));

  if (hasFailed) {
    return (
      <AppText variant="label" tone="muted" isCentered isCompact style={styles.failure}>
        {t('saved.playbackFailed')}
      </AppText>
    );
  }
  return (
    <>
      <View style={StyleSheet.absoluteFill}>
        <PlayerView
          ref={playerRef}
          sourcePath={path}
          isPlaying={isPlaying}
          output="picture"
          onEnd={() => {
            setIsPlaying(false);
            playerRef.current?.seekTo(0);
          }}
          onError={() => setHasFailed(true)}
        />
      </View>
      <Pressable
        role="button"
        aria-label={t(isPlaying ? 'common:pause' : 'common:play')}
        onPress={() => setIsPlaying(!isPlaying)}
        style={styles.target}
      >
        <View style={styles.circle}>
          <Icon name={isPlaying ? 'pause' : 'play'} size="lg" />
        </View>
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  failure: { padding: spacing.sm },
  target: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', padding: spacing.sm },
  circle: {
    width: sizes.iconButton,
    height: sizes.iconButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
});
