import {
  Canvas,
  createPicture,
  Picture,
  type SkImage,
  type SkPicture,
} from '@shopify/react-native-skia';
import { memo, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useEditorSession } from '../../../hooks/editor/useEditorSession';
import { useServices } from '../../../hooks/useServices';
import { renderMaskedImage, renderMaskPatch } from '../../../rendering/previewImage';
import { recordScene } from './recordScene';
import type { Scene } from './scene';
import type { SceneStore } from './useScene';

interface SceneViewProps {
  sceneStore: SceneStore;
}

/** Runs on the UI thread, which is the only one that knows when the old picture is unused. */
function replacePicture(picture: SharedValue<SkPicture>, nextPicture: SkPicture) {
  'worklet';
  const previousPicture = picture.get();
  picture.set(nextPicture);
  previousPicture.dispose();
}

/** Draws each scene without a React render. */
export const SceneView = memo(function SceneView({ sceneStore }: SceneViewProps) {
  const { skia } = useServices();
  const { project, player } = useEditorSession();
  const [emptyPicture] = useState(() => createPicture(() => undefined));
  const picture = useSharedValue(emptyPicture);

  useEffect(() => {
    let masked: (Pick<Scene, 'frame' | 'masks'> & { image: SkImage }) | undefined;

    /** Zooming, selecting and drawing leave the effects unchanged, so they reuse this image. */
    function getMaskedImage({ frame, masks }: Scene): SkImage {
      if (masked?.frame !== frame || masked.masks !== masks) {
        const image = renderMaskedImage(skia, frame, project, masks);
        masked?.image.dispose();
        masked = { frame, masks, image };
      }
      return masked.image;
    }

    function showScene(scene: Scene) {
      const { frame, masks, draftMask } = scene;
      const image = getMaskedImage(scene);
      const patch = draftMask ? renderMaskPatch(skia, frame, project, masks, draftMask) : undefined;
      scheduleOnUI(replacePicture, picture, recordScene(scene, { image, patch }));
      patch?.image.dispose();
    }

    const unsubscribe = sceneStore.subscribe(({ scene }) => {
      try {
        if (scene) {
          showScene(scene);
        }
      } catch {
        player.store.setState({ error: 'renderFailed' });
      }
    });
    return () => {
      unsubscribe();
      masked?.image.dispose();
    };
  }, [sceneStore, skia, project, player, picture]);

  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Picture picture={picture} />
    </Canvas>
  );
});

const styles = StyleSheet.create({
  canvas: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
