import { useTranslation } from 'react-i18next';
import type { EffectStyle } from '../../types/effect';
import { SegmentedControl } from './SegmentedControl';

const EFFECT_STYLES: EffectStyle[] = ['mosaic', 'blur', 'solid'];

interface StyleControlProps {
  value: EffectStyle;
  disabled?: boolean;
  onChange(value: EffectStyle): void;
}

export function StyleControl(props: StyleControlProps) {
  const { t } = useTranslation();
  const options = EFFECT_STYLES.map(value => ({ value, label: t(`styles.${value}`) }));
  return <SegmentedControl label={t('style')} options={options} {...props} />;
}
