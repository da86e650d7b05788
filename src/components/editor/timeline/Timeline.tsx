import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { editorSizes } from '../../../config/editorTheme';
import { colors, sizes, spacing } from '../../../config/theme';
import { useEditorSession, usePlayerState } from '../../../hooks/editor/useEditorSession';
import { useFormatters } from '../../../hooks/useFormatters';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { PressableScale } from '../../common/PressableScale';
import { Scrubber } from './Scrubber';
import { SoundTrack } from './SoundTrack';

export function Timeline() {
  const { t } = useTranslation(['editor', 'common']);
  const { project, player } = useEditorSession();
  const isPlaying = usePlayerState(state => state.isPlaying);

  return (
    <View style={styles.row}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'common:pause' : 'common:play')}
        onPress={() => (isPlaying ? player.pause() : void player.play())}
      />
      <TimeLabel />
      <PressableScale
        aria-label={t('timeline.previousFrame')}
        onPress={() => void player.stepFrame(-1)}
        style={[styles.step, styles.previousStep]}
      >
        <Icon name="menu-left" size="xl" color={colors.textSecondary} />
      </PressableScale>
      <Scrubber />
      <PressableScale
        aria-label={t('timeline.nextFrame')}
        onPress={() => void player.stepFrame(1)}
        style={styles.step}
      >
        <Icon name="menu-right" size="xl" color={colors.textSecondary} />
      </PressableScale>
      {project.hasAudio && <SoundTrack />}
    </View>
  );
}

function TimeLabel() {
  const { formatPreciseDuration } = useFormatters();
  const { project } = useEditorSession();
  const positionText = usePlayerState(({ positionMs }) => formatPreciseDuration(positionMs));
  return (
    <View style={styles.time}>
      <AppText variant="labelStrong" isNumeric isCompact>
        {positionText}
      </AppText>
      <AppText variant="caption" tone="muted" isNumeric isCompact>
        {formatPreciseDuration(project.durationMs ?? 0)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: editorSizes.timeline,
    paddingLeft: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
  },
  time: { minWidth: editorSizes.timeLabel, marginLeft: spacing.xs },
  step: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
  // Its touch target reaches over the time label, which leaves the filmstrip more width.
  previousStep: { marginLeft: -spacing.xl, alignItems: 'flex-end' },
});
