import { useEffect, useEffectEvent } from 'react';
import { getReviewMoments } from '../../domain/reviewMarkers';
import { selectEffectSet, selectJob, selectSelectedEffect } from '../../store/selectors';
import { useAppSelector, useAppStore } from '../useAppStore';
import { useEditorActions } from './useEditorActions';

/** After tracking, shows the new effect, or the moment at which its target was lost. */
export function useTrackingOutcome(): void {
  const store = useAppStore();
  const { chooseTool, openMoment } = useEditorActions();
  const finishedRequest = useAppSelector(state => {
    const job = selectJob(state);
    return job?.state === 'done' && job.request.type === 'target' ? job.request : undefined;
  });

  const showOutcome = useEffectEvent((direction: 'forward' | 'backward', startMs: number) => {
    const state = store.getState();
    const effectId = selectSelectedEffect(state)?.id;
    const lostMoments = getReviewMoments(selectEffectSet(state)).filter(
      moment => moment.effectId === effectId && moment.reason === 'targetLost',
    );
    const lostMoment =
      direction === 'forward'
        ? lostMoments.find(moment => moment.endMs >= Math.floor(startMs))
        : lostMoments.reverse().find(moment => moment.startMs <= Math.ceil(startMs));
    if (lostMoment) {
      openMoment(lostMoment);
    } else {
      chooseTool('select');
    }
  });

  useEffect(() => {
    if (finishedRequest) {
      showOutcome(finishedRequest.direction, finishedRequest.timestampMs);
    }
  }, [finishedRequest]);
}
