import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { borderWidths, colors, radii, shadows, sizes, spacing } from '../../config/theme';
import { PillButton } from '../common/PillButton';
import { PrimaryButton } from '../common/PrimaryButton';

interface CreateProjectBarProps {
  onImport(): void;
  onOpenCamera(): void;
}

export function CreateProjectBar({ onImport, onOpenCamera }: CreateProjectBarProps) {
  const { t } = useTranslation('projects');
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { bottom: insets.bottom + spacing.md }]}>
      <PrimaryButton
        icon="image-plus"
        label={t('import')}
        onPress={onImport}
        isCompact
        style={styles.button}
      />
      <PillButton
        appearance="plain"
        icon="camera-outline"
        label={t('camera')}
        onPress={onOpenCamera}
        isCompact
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '94%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: (sizes.pillBar - sizes.buttonLarge) / 2 - borderWidths.thin,
    borderRadius: radii.pill,
    borderWidth: borderWidths.thin,
    borderColor: colors.separator,
    backgroundColor: colors.bar,
    boxShadow: shadows.floating,
  },
  button: { flexShrink: 1 },
});
