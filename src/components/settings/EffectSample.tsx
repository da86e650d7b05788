import { Canvas, Image } from '@shopify/react-native-skia';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../config/theme';
import { useServices } from '../../hooks/useServices';
import { renderMaskedImage } from '../../rendering/previewImage';
import type { Settings } from '../../types/settings';
import { drawSampleFrame, getSampleMasks, SAMPLE_SIZE } from './samplePicture';

interface EffectSampleProps {
  settings: Settings;
}

/** The default effect, drawn by the renderer that previews and exports use. */
export function EffectSample({ settings }: EffectSampleProps) {
  const { t } = useTranslation('settings');
  const { skia } = useServices();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { defaultStyle, defaultStrength, defaultWidthNorm } = settings;

  const frame = useMemo(() => drawSampleFrame(skia), [skia]);
  // Not disposed by hand: the canvas draws on another thread, and can still hold the last image.
  const image = useMemo(() => {
    const masks = getSampleMasks({ defaultStyle, defaultStrength, defaultWidthNorm });
    return renderMaskedImage(skia, frame, SAMPLE_SIZE, masks);
  }, [skia, frame, defaultStyle, defaultStrength, defaultWidthNorm]);

  return (
    <View
      accessible
      role="img"
      aria-label={t('newEffects.sample')}
      onLayout={({ nativeEvent: { layout } }) => setSize(layout)}
      style={styles.sample}
    >
      <Canvas style={styles.canvas}>
        <Image image={image} fit="cover" x={0} y={0} width={size.width} height={size.height} />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  sample: {
    aspectRatio: SAMPLE_SIZE.width / SAMPLE_SIZE.height,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  canvas: { flex: 1 },
});
