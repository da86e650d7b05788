import { StyleSheet, View } from 'react-native';
import { sizes } from '../../config/theme';
import { AppText } from './AppText';
import { Slider, type SliderProps } from './Slider';

/** A slider between its visible label and value. Screen readers get both from the slider. */
export function LabeledSlider(props: SliderProps) {
  return (
    <View style={styles.row}>
      <AppText aria-hidden variant="label" tone="muted" isCompact style={styles.label}>
        {props.label}
      </AppText>
      <Slider {...props} />
      <AppText
        aria-hidden
        variant="label"
        tone={props.disabled ? 'muted' : 'primary'}
        isCompact
        isNumeric
        style={styles.value}
      >
        {props.value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { minWidth: sizes.sliderLabel },
  value: { minWidth: sizes.sliderValue, textAlign: 'right' },
});
