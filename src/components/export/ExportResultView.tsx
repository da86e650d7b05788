import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Image, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../config/theme';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { useServices } from '../../hooks/useServices';
import type { ExportResult } from '../../store/slices/jobSlice';
import { shareExport } from '../../store/thunks/exportThunks';
import { retryJob } from '../../store/thunks/jobThunks';
import type { ErrorCode } from '../../types/errors';
import type { Size } from '../../types/geometry';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PrimaryButton } from '../common/PrimaryButton';
import { SecondaryButton } from '../common/SecondaryButton';
import { TextButton } from '../common/TextButton';
import { ExportedVideo } from './ExportedVideo';
import { ExportLayout } from './ExportLayout';
import { MediaFrame } from './MediaFrame';

const MIN_REPORTED_SAVING_RATIO = 0.01;

interface ExportResultViewProps {
  result: ExportResult;
  mediaSize: Size;
  /** Why the photo library refused the file, which can still be shared. Null if it was saved. */
  saveError: ErrorCode | null;
  onDone(): void;
}

export function ExportResultView({ result, mediaSize, saveError, onDone }: ExportResultViewProps) {
  const { t } = useTranslation(['export', 'common', 'errors']);
  const { formatByteCount, formatPercent } = useFormatters();
  const { fileSystem } = useServices();
  const dispatch = useAppDispatch();
  const openSystemSettings = useOpenSystemSettings();

  const title = t(saveError ? 'notSaved.title' : 'saved.title');
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  const sizeText = formatByteCount(result.byteCount);
  const savingRatio = 1 - result.byteCount / result.sourceByteCount;
  const sizeSummary =
    savingRatio >= MIN_REPORTED_SAVING_RATIO
      ? t('saved.smaller', { size: sizeText, percent: formatPercent(savingRatio) })
      : sizeText;
  const shareProps = {
    label: t('saved.share'),
    icon: 'export-variant',
    onPress: () => dispatch(shareExport()),
  } as const;

  return (
    <ExportLayout
      actions={
        saveError ? (
          <>
            <PrimaryButton label={t('common:retry')} onPress={() => dispatch(retryJob())} />
            <View style={styles.buttonRow}>
              <SecondaryButton {...shareProps} style={styles.rowButton} />
              <SecondaryButton
                label={t('common:close')}
                onPress={onDone}
                style={styles.rowButton}
              />
            </View>
          </>
        ) : (
          <>
            <PrimaryButton {...shareProps} />
            <SecondaryButton label={t('common:done')} onPress={onDone} />
          </>
        )
      }
    >
      <MediaFrame
        mediaSize={mediaSize}
        maxHeight={saveError ? sizes.exportPreviewSmall : sizes.exportPreviewLarge}
      >
        {result.file.mediaType === 'video' ? (
          <ExportedVideo path={result.file.path} />
        ) : (
          <Image
            alt={t('saved.preview')}
            source={{ uri: fileSystem.getUri(result.file.path) }}
            // Android would otherwise decode up to 50 megapixels for this small view.
            resizeMethod="resize"
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
      </MediaFrame>
      <View style={styles.summary}>
        <View style={styles.titleRow}>
          <Icon
            name={saveError ? 'alert-circle' : 'check-circle'}
            size="lg"
            color={saveError ? colors.danger : colors.success}
          />
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
        </View>
        <AppText variant="label" tone="secondary" isCentered>
          {saveError ? t(`errors:codes.${saveError}`) : sizeSummary}
        </AppText>
        {!saveError && (
          <AppText variant="label" tone="muted" isCentered>
            {t('saved.hint')}
          </AppText>
        )}
        {saveError === 'photoAccessDenied' && (
          <TextButton label={t('common:openSettings')} onPress={openSystemSettings} />
        )}
      </View>
    </ExportLayout>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xxs,
  },
  title: { flexShrink: 1 },
  buttonRow: { flexDirection: 'row', gap: spacing.md },
  rowButton: { flex: 1 },
});
