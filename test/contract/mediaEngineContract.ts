// The cases use no test runner and no Node API, so that they also run inside a browser.
import type { ContractCase } from './contractHelpers';
import { OUTPUT_CASES } from './outputCases';
import { EXTRACTOR_CASES, PROBE_CASES, SESSION_CASES } from './readingCases';

export type { ContractCase, ContractContext } from './contractHelpers';

export const MEDIA_ENGINE_CASES: ContractCase[] = [
  ...PROBE_CASES,
  ...SESSION_CASES,
  ...EXTRACTOR_CASES,
  ...OUTPUT_CASES,
];
