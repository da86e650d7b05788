import { createSelector } from '@reduxjs/toolkit';
import { getReviewMoments, type ReviewMoment } from '../../domain/reviewMarkers';
import { selectEffectSet } from '../../store/selectors';
import { useAppSelector } from '../useAppStore';

const selectReviewMoments = createSelector(selectEffectSet, getReviewMoments);

export function useReviewMoments(): ReviewMoment[] {
  return useAppSelector(selectReviewMoments);
}
