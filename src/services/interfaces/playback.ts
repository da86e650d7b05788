import type { ComponentType, Ref } from 'react';

export interface PlayerControls {
  seekTo(positionMs: number): void;
}

export interface PlayerViewProps {
  ref?: Ref<PlayerControls>;
  sourcePath: string;
  isPlaying: boolean;
  /** `picture` fills the parent with the video. `sound` draws nothing, for the editor's clock. */
  output: 'picture' | 'sound';
  /** Called a few times a second while playing. */
  onProgress?(positionMs: number): void;
  onEnd?(): void;
  onError(error: unknown): void;
}

export interface Playback {
  PlayerView: ComponentType<PlayerViewProps>;
}
