import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SettingsRow } from './SettingsRow';

interface NoticeRowProps {
  name: string;
  license: string;
  text: string;
}

export function NoticeRow({ name, license, text }: NoticeRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.card}>
      <SettingsRow
        label={name}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <AppText variant="caption" tone="muted" isCompact>
          {license}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.textMuted} />
      </SettingsRow>
      {isExpanded && (
        <AppText selectable variant="label" tone="muted" style={styles.text}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.group, backgroundColor: colors.sheet },
  text: { padding: spacing.lg, paddingTop: 0 },
});
