import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_STRENGTH, MIN_STRENGTH } from '../../../config/limits';
import { spacing } from '../../../config/theme';
import { useEditorSession, useViewState } from '../../../hooks/editor/useEditorSession';
import type { PenShape } from '../../../store/editorViewStore';
import { AppText } from '../../common/AppText';
import type { IconName } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { LabeledSlider } from '../../common/LabeledSlider';
import { PenWidthSlider } from '../../common/PenWidthSlider';
import { StyleControl } from '../../common/StyleControl';

const PEN_SHAPES: { shape: PenShape; icon: IconName }[] = [
  { shape: 'stroke', icon: 'gesture' },
  { shape: 'rectangle', icon: 'rectangle-outline' },
];

export function PenPanel() {
  const { t } = useTranslation(['editor', 'common']);
  const { project, viewStore } = useEditorSession();
  const appearance = useViewState(view => view.penAppearance);
  const widthNorm = useViewState(view => view.penWidthNorm);
  const penShape = useViewState(view => view.penShape);
  const hideBrushPreview = () => viewStore.setState({ isBrushPreviewVisible: false });

  return (
    <>
      <View style={styles.styleRow}>
        <StyleControl
          value={appearance.style}
          onChange={style => viewStore.setState({ penAppearance: { ...appearance, style } })}
        />
        {project.mediaType === 'photo' && (
          <View role="radiogroup" style={styles.shapes}>
            {PEN_SHAPES.map(({ shape, icon }) => (
              <IconButton
                key={shape}
                role="radio"
                aria-checked={shape === penShape}
                icon={icon}
                label={t(`pen.${shape}`)}
                appearance={shape === penShape ? 'selected' : 'filled'}
                onPress={() => viewStore.setState({ penShape: shape })}
              />
            ))}
          </View>
        )}
      </View>
      <View style={styles.sliderRow}>
        {penShape === 'stroke' && (
          <PenWidthSlider
            isStacked
            widthNorm={widthNorm}
            onChange={penWidthNorm =>
              viewStore.setState({ penWidthNorm, isBrushPreviewVisible: true })
            }
            onCommit={hideBrushPreview}
          />
        )}
        {appearance.style === 'solid' ? (
          <AppText variant="caption" tone="muted" isCompact style={styles.hint}>
            {t('solidHint')}
          </AppText>
        ) : (
          <LabeledSlider
            isStacked
            label={t('common:strength')}
            value={appearance.strength}
            min={MIN_STRENGTH}
            max={MAX_STRENGTH}
            onChange={strength =>
              viewStore.setState({
                penAppearance: { ...appearance, strength },
                isBrushPreviewVisible: true,
              })
            }
            onCommit={hideBrushPreview}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  styleRow: { flexDirection: 'row', justifyContent: 'space-between' },
  shapes: { flexDirection: 'row', marginRight: -spacing.xs },
  sliderRow: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  hint: { flex: 1 },
});
