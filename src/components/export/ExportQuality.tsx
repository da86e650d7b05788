import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { borderWidths, colors, radii, spacing } from '../../config/theme';
import type { ExportEstimates } from '../../hooks/useExportEstimates';
import { useFormatters } from '../../hooks/useFormatters';
import type { ExportEstimate } from '../../services/interfaces';
import type { MediaType } from '../../types/project';
import type { ExportMode } from '../../types/settings';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';

export const EXPORT_MODES: ExportMode[] = ['smart', 'original'];

interface ExportQualityProps {
  mediaType: MediaType;
  mode: ExportMode;
  estimates: ExportEstimates | undefined;
  isEstimating: boolean;
  onChange(mode: ExportMode): void;
}

/** The choice of mode for a video. A photo has one format, which is shown instead. */
export function ExportQuality({
  mediaType,
  mode,
  estimates,
  isEstimating,
  onChange,
}: ExportQualityProps) {
  const { t } = useTranslation(['export', 'common']);

  if (mediaType === 'photo') {
    const estimate = estimates?.[mode];
    return (
      <View accessible style={styles.card}>
        <QualityDetails
          icon="image-outline"
          iconColor={colors.accent}
          title={t('photoFormat')}
          description={estimate ? t('dimensions', { ...estimate.outputSize }) : ' '}
          estimate={estimate}
          isEstimating={isEstimating}
        />
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label={t('quality')} style={styles.group}>
      {EXPORT_MODES.map(option => {
        const isSelected = option === mode;
        return (
          <PressableScale
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={[styles.card, isSelected && styles.selectedCard]}
          >
            <QualityDetails
              icon={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              iconColor={isSelected ? colors.accent : colors.textMuted}
              title={t(`common:exportModes.${option}`)}
              description={t(`modeDescriptions.${option}`)}
              estimate={estimates?.[option]}
              isEstimating={isEstimating}
            />
          </PressableScale>
        );
      })}
    </View>
  );
}

interface QualityDetailsProps {
  icon: IconName;
  iconColor: string;
  title: string;
  description: string;
  estimate: ExportEstimate | undefined;
  isEstimating: boolean;
}

function QualityDetails(props: QualityDetailsProps) {
  const { icon, iconColor, title, description, estimate, isEstimating } = props;
  const { t } = useTranslation('export');
  const { formatByteCount } = useFormatters();
  return (
    <>
      <Icon name={icon} size="lg" color={iconColor} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="label" tone="muted">
          {description}
        </AppText>
      </View>
      {isEstimating && <ActivityIndicator color={colors.textMuted} />}
      {estimate && (
        <AppText variant="bodyStrong" isCompact>
          {t('estimate', { size: formatByteCount(estimate.byteCount) })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.group,
    borderWidth: borderWidths.thin,
    borderColor: colors.fill,
  },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  text: { flex: 1 },
});
