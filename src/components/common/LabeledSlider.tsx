import { StyleSheet, View } from 'react-native';
import { sizes } from '../../config/theme';
import { AppText } from './AppText';
import { Slider, type SliderProps } from './Slider';

interface LabeledSliderProps extends SliderProps {
  /** Puts the label and the value above the slider, so that two fit side by side. */
  isStacked?: boolean;
}

/** A slider with a visible label and value. Screen readers get both from the slider itself. */
export function LabeledSlider({ isStacked, ...sliderProps }: LabeledSliderProps) {
  const variant = isStacked ? 'caption' : 'label';
  const label = (
    <AppText aria-hidden variant={variant} tone="muted" isCompact style={styles.label}>
      {sliderProps.label}
    </AppText>
  );
  const value = (
    <AppText
      aria-hidden
      variant={variant}
      tone={sliderProps.disabled ? 'muted' : 'primary'}
      isCompact
      isNumeric
      style={styles.value}
    >
      {sliderProps.value}
    </AppText>
  );

  return isStacked ? (
    <View style={styles.stack}>
      <View style={styles.captions}>
        {label}
        {value}
      </View>
      <Slider {...sliderProps} />
    </View>
  ) : (
    <View style={styles.row}>
      {label}
      <Slider {...sliderProps} />
      {value}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  stack: { flex: 1 },
  captions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: sizes.sliderThumb / 2,
  },
  label: { minWidth: sizes.sliderLabel },
  value: { minWidth: sizes.sliderValue, textAlign: 'right' },
});
