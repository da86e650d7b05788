import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { editorSizes } from '../../../config/editorTheme';
import { spacing } from '../../../config/theme';
import { useSortedFaces } from '../../../hooks/editor/useSortedEffects';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { startJob } from '../../../store/thunks/jobThunks';
import { AppText } from '../../common/AppText';
import { IconButton } from '../../common/IconButton';
import { PrimaryButton } from '../../common/PrimaryButton';
import { FacesSheet } from '../faces/FacesSheet';
import { FaceToggle } from '../faces/FaceToggle';
import { PanelPrompt } from './PanelPrompt';

export function FacesPanel() {
  const { t } = useTranslation('editor');
  const dispatch = useAppDispatch();
  const faces = useSortedFaces();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const findFaces = () => void dispatch(startJob({ type: 'faces' }));

  if (faces.length === 0) {
    return (
      <PanelPrompt title={t('faces.title')} body={t('faces.body')}>
        <PrimaryButton size="small" label={t('faces.find')} onPress={findFaces} />
      </PanelPrompt>
    );
  }

  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <FlatList
          horizontal
          data={faces}
          keyExtractor={face => face.id}
          renderItem={({ item }) => <FaceToggle effect={item} />}
          initialNumToRender={6}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          style={styles.faces}
        />
        <View style={styles.buttons}>
          {faces.length > 1 && (
            <IconButton
              icon="view-grid-outline"
              label={t('faces.showAll')}
              onPress={() => setIsSheetVisible(true)}
            />
          )}
          <IconButton icon="refresh" label={t('faces.findAgain')} onPress={findFaces} />
        </View>
      </View>
      <AppText variant="caption" tone="muted" isCompact numberOfLines={1}>
        {t('faces.hint')}
      </AppText>
      <FacesSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  faces: { flex: 1 },
  buttons: { height: editorSizes.portrait, flexDirection: 'row', alignItems: 'center' },
});
