import { useTranslation } from 'react-i18next';
import { MAX_PEN_WIDTH_NORM, MIN_PEN_WIDTH_NORM } from '../../config/limits';
import { clamp } from '../../domain/geometry';
import { LabeledSlider } from './LabeledSlider';

const MIN_VALUE = 1;
const MAX_VALUE = 100;
const WIDTH_NORM_PER_STEP = (MAX_PEN_WIDTH_NORM - MIN_PEN_WIDTH_NORM) / (MAX_VALUE - MIN_VALUE);

interface PenWidthSliderProps {
  widthNorm: number;
  disabled?: boolean;
  isStacked?: boolean;
  onChange(widthNorm: number): void;
  onCommit?(widthNorm: number): void;
}

function getWidthNorm(value: number): number {
  const widthNorm = MIN_PEN_WIDTH_NORM + (value - MIN_VALUE) * WIDTH_NORM_PER_STEP;
  return clamp(widthNorm, MIN_PEN_WIDTH_NORM, MAX_PEN_WIDTH_NORM);
}

/** Shows the pen's width on the same 1 to 100 scale as the strength. */
export function PenWidthSlider({ widthNorm, onChange, onCommit, ...props }: PenWidthSliderProps) {
  const { t } = useTranslation();
  return (
    <LabeledSlider
      label={t('width')}
      value={MIN_VALUE + Math.round((widthNorm - MIN_PEN_WIDTH_NORM) / WIDTH_NORM_PER_STEP)}
      min={MIN_VALUE}
      max={MAX_VALUE}
      {...props}
      onChange={value => onChange(getWidthNorm(value))}
      onCommit={value => onCommit?.(getWidthNorm(value))}
    />
  );
}
