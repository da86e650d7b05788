import type { MediaType } from '../../src/types/project';

export interface Sample {
  title: string;
  mediaType: MediaType;
  /** The name of a file in this directory. */
  fileName: string;
}

export const SAMPLES = {
  people: { title: 'Two people (video)', mediaType: 'video', fileName: 'two-people.mp4' },
  group: { title: 'Group (photo)', mediaType: 'photo', fileName: 'group.jpg' },
  car: { title: 'Approaching car (video)', mediaType: 'video', fileName: 'approaching-car.mp4' },
  screenshot: { title: 'Messages (screenshot)', mediaType: 'photo', fileName: 'messages.png' },
} satisfies Record<string, Sample>;
