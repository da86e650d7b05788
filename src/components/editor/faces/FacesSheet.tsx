import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import { setVisibleFaces } from '../../../domain/effectEdits';
import { useEditorActions } from '../../../hooks/editor/useEditorActions';
import { useSortedFaces } from '../../../hooks/editor/useSortedEffects';
import { AppText } from '../../common/AppText';
import { BottomSheet } from '../../common/BottomSheet';
import { PrimaryButton } from '../../common/PrimaryButton';
import { SecondaryButton } from '../../common/SecondaryButton';
import { FACE_COLUMN_COUNT, FaceTile } from './FaceTile';

interface FacesSheetProps {
  isVisible: boolean;
  onClose(): void;
}

/** Every face in a grid, for choosing the few that stay visible. */
export function FacesSheet({ isVisible, onClose }: FacesSheetProps) {
  const { t } = useTranslation('editor');
  return (
    <BottomSheet isVisible={isVisible} title={t('faces.sheetTitle')} onClose={onClose}>
      <FaceChooser onClose={onClose} />
    </BottomSheet>
  );
}

/** Mounted each time the sheet opens, so that the choice starts from the faces now visible. */
function FaceChooser({ onClose }: Pick<FacesSheetProps, 'onClose'>) {
  const { t } = useTranslation('editor');
  const { applyEdit } = useEditorActions();
  const faces = useSortedFaces();
  const [chosenIds, setChosenIds] = useState(() =>
    faces.filter(({ enabled }) => !enabled).map(({ id }) => id),
  );

  const toggleFace = useCallback((effectId: string) => {
    setChosenIds(ids =>
      ids.includes(effectId) ? ids.filter(id => id !== effectId) : [...ids, effectId],
    );
  }, []);

  function showOnly(effectIds: string[]) {
    applyEdit(effectSet => setVisibleFaces(effectSet, effectIds));
    onClose();
  }

  return (
    <>
      <AppText variant="label" tone="muted" isCentered style={styles.body}>
        {t('faces.sheetBody')}
      </AppText>
      <FlatList
        data={faces}
        extraData={chosenIds}
        numColumns={FACE_COLUMN_COUNT}
        keyExtractor={face => face.id}
        renderItem={({ item }) => (
          <FaceTile effect={item} isChosen={chosenIds.includes(item.id)} onToggle={toggleFace} />
        )}
        initialNumToRender={4}
        maxToRenderPerBatch={3}
        windowSize={3}
        style={styles.grid}
        contentContainerStyle={styles.gridContent}
      />
      <View style={styles.footer}>
        <AppText variant="label" tone="muted" isCentered>
          {t('faces.selectedCount', { count: chosenIds.length })}
        </AppText>
        <PrimaryButton
          label={t('faces.showOnly')}
          disabled={chosenIds.length === 0}
          onPress={() => showOnly(chosenIds)}
        />
        <SecondaryButton label={t('faces.coverAll')} onPress={() => showOnly([])} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.xxl, paddingBottom: spacing.sm },
  grid: { flexGrow: 0 },
  gridContent: { paddingHorizontal: spacing.md },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm, gap: spacing.sm },
});
