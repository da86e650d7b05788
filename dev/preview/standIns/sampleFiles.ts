import type { Sample } from '../../samples/samples';

export function getSampleUrl(sample: Sample): string {
  return new URL(`../../samples/${sample.fileName}`, import.meta.url).href;
}

export async function fetchSample(sample: Sample): Promise<File> {
  const blob = await (await fetch(getSampleUrl(sample))).blob();
  return new File([blob], sample.fileName, { type: blob.type });
}
