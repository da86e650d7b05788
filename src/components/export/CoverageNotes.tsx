import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getReviewMoments } from '../../domain/reviewMarkers';
import { useEffectLabel } from '../../hooks/editor/useEffectLabel';
import type { Effect, EffectSet } from '../../types/effect';
import { Note } from '../common/Note';

const MAX_LISTED_LABEL_COUNT = 3;

interface CoverageNotesProps {
  effectSet: EffectSet;
  onReview(): void;
}

/** What an export would leave visible, and where tracking was unsure. */
export function CoverageNotes({ effectSet, onReview }: CoverageNotesProps) {
  const { t } = useTranslation('export');
  const getEffectLabel = useEffectLabel();
  const momentCount = useMemo(() => getReviewMoments(effectSet).length, [effectSet]);
  const disabledEffects = effectSet.effects.filter(({ enabled }) => !enabled);
  const visibleFaces = disabledEffects.filter(({ kind }) => kind === 'face');
  const otherDisabledEffects = disabledEffects.filter(({ kind }) => kind !== 'face');

  function describeEffects(effects: Effect[]) {
    const labels = effects.slice(0, MAX_LISTED_LABEL_COUNT).map(getEffectLabel).join(', ');
    const ellipsis = effects.length > MAX_LISTED_LABEL_COUNT ? '…' : '';
    return { count: effects.length, labels: labels + ellipsis };
  }

  if (disabledEffects.length === effectSet.effects.length) {
    return <Note icon="eye" tone="warning" text={t('notes.nothingCovered')} />;
  }
  return (
    <>
      {visibleFaces.length > 0 && (
        <Note
          icon="eye"
          tone="warning"
          text={t('notes.visibleFaces', describeEffects(visibleFaces))}
        />
      )}
      {otherDisabledEffects.length > 0 && (
        <Note
          icon="eye"
          tone="warning"
          text={t('notes.disabledEffects', describeEffects(otherDisabledEffects))}
        />
      )}
      {momentCount > 0 && (
        <Note
          icon="flag"
          tone="warning"
          text={t('notes.reviewMoments', { count: momentCount })}
          action={{ label: t('notes.review'), onPress: onReview }}
        />
      )}
    </>
  );
}
