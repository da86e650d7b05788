import { useTranslation } from 'react-i18next';
import { getLabelNumber } from '../../domain/effectLabels';
import type { Effect } from '../../types/effect';

/** Returns a function that translates an effect's label. */
export function useEffectLabel(): (effect: Pick<Effect, 'kind' | 'label'>) => string {
  const { t } = useTranslation('editor');
  return effect => t(`labels.${effect.kind}`, { number: getLabelNumber(effect) });
}
