import { useEffect, useImperativeHandle } from 'react';
import type { Playback, PlayerViewProps } from '../../src/services/interfaces';

export interface FakePlayback extends Playback {
  /** The props of each mounted player. A test plays by calling `onProgress` and `onEnd`. */
  players: Partial<Record<PlayerViewProps['output'], PlayerViewProps>>;
  seekPositionsMs: number[];
}

export function createFakePlayback(): FakePlayback {
  const players: FakePlayback['players'] = {};
  const seekPositionsMs: number[] = [];
  const controls = { seekTo: (positionMs: number) => void seekPositionsMs.push(positionMs) };

  function PlayerView(props: PlayerViewProps) {
    useImperativeHandle(props.ref, () => controls, []);
    useEffect(() => {
      players[props.output] = props;
      return () => {
        delete players[props.output];
      };
    }, [props]);
    return null;
  }

  return { PlayerView, players, seekPositionsMs };
}
