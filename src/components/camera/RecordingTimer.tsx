import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_VIDEO_DURATION_MS } from '../../config/limits';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';

const UPDATE_INTERVAL_MS = 250;
/** The limit is shown for this long before it is reached. */
const LIMIT_NOTICE_MS = 60 * 1000;

interface RecordingTimerProps {
  isRecording: boolean;
}

export function RecordingTimer({ isRecording }: RecordingTimerProps) {
  const { t } = useTranslation('camera');
  const { formatDuration } = useFormatters();
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    if (!isRecording) {
      return undefined;
    }
    const startedAtMs = Date.now();
    const interval = setInterval(() => setElapsedMs(Date.now() - startedAtMs), UPDATE_INTERVAL_MS);
    return () => {
      clearInterval(interval);
      setElapsedMs(0);
    };
  }, [isRecording]);

  const time = formatDuration(Math.min(elapsedMs, MAX_VIDEO_DURATION_MS));
  const isNearLimit = elapsedMs >= MAX_VIDEO_DURATION_MS - LIMIT_NOTICE_MS;
  return (
    <View accessible role="timer" aria-label={t('recordingTime', { time })} style={styles.pill}>
      {isRecording && <View style={styles.dot} />}
      <AppText variant="bodyStrong" isNumeric isCompact>
        {isNearLimit ? `${time} / ${formatDuration(MAX_VIDEO_DURATION_MS)}` : time}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.buttonSmall,
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  dot: {
    width: sizes.statusDot,
    height: sizes.statusDot,
    borderRadius: radii.pill,
    backgroundColor: colors.recording,
  },
});
