import { useTranslation } from 'react-i18next';
import type { TimeSpan } from '../../types/effect';
import { useFormatters } from '../useFormatters';

/** Returns a function that formats a span, such as "0:04 – 0:20". */
export function useSpanLabel(): (span: TimeSpan) => string {
  const { t } = useTranslation('editor');
  const { formatDuration } = useFormatters();
  return ({ startMs, endMs }) =>
    t('list.span', {
      start: formatDuration(startMs),
      end: formatDuration(Math.round(endMs / 1000) * 1000),
    });
}
