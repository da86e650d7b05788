import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { AppText, TONE_COLORS, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';

interface NoteProps {
  icon: IconName;
  /** Colours the icon. */
  tone: Tone;
  text: string;
  action?: { label: string; onPress(): void };
}

/** One line of status, with an optional action at its end. */
export function Note({ icon, tone, text, action }: NoteProps) {
  return (
    <View style={styles.note}>
      <Icon name={icon} color={TONE_COLORS[tone]} />
      <AppText variant="label" tone="secondary" style={styles.text}>
        {text}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, paddingVertical: spacing.xs },
});
