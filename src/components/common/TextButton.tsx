import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface TextButtonProps {
  label: string;
  disabled?: boolean;
  onPress(): void;
}

/** The action at the end of a toast, a banner or a note. */
export function TextButton({ label, disabled, onPress }: TextButtonProps) {
  return (
    <PressableScale disabled={disabled} onPress={() => onPress()} style={styles.button}>
      <AppText variant="labelStrong" tone="accent" isCompact>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
