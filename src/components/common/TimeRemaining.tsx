import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';

/** Before both are reached, the time to open the decoder dominates the estimate. */
const MIN_PROGRESS = 0.02;
const MIN_ELAPSED_MS = 1000;

interface TimeRemainingProps {
  job: { progress: number; startedAtMs: number };
}

/** Extrapolates from the job's average speed. It updates when the progress does. */
export function TimeRemaining({ job: { progress, startedAtMs } }: TimeRemainingProps) {
  const { t } = useTranslation();

  function formatEstimate(): string {
    const elapsedMs = Date.now() - startedAtMs;
    if (progress < MIN_PROGRESS || elapsedMs < MIN_ELAPSED_MS) {
      return t('timeRemaining.unknown');
    }
    const seconds = Math.max(1, Math.ceil((elapsedMs * (1 - progress)) / progress / 1000));
    return seconds < 60
      ? t('timeRemaining.seconds', { count: seconds })
      : t('timeRemaining.minutes', { count: Math.round(seconds / 60) });
  }

  return (
    <AppText variant="label" tone="muted" isNumeric isCompact>
      {formatEstimate()}
    </AppText>
  );
}
