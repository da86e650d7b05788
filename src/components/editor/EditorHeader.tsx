import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { editorSizes } from '../../config/editorTheme';
import { spacing } from '../../config/theme';
import { useEditorSession, useViewState } from '../../hooks/editor/useEditorSession';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectCanEdit, selectCanRedo, selectCanUndo } from '../../store/selectors';
import { redoEdit, undoEdit } from '../../store/thunks/editorThunks';
import { IconButton } from '../common/IconButton';
import { PrimaryButton } from '../common/PrimaryButton';

interface EditorHeaderProps {
  onBack(): void;
  onExport(): void;
}

export function EditorHeader({ onBack, onExport }: EditorHeaderProps) {
  const { t } = useTranslation(['editor', 'common']);
  const dispatch = useAppDispatch();
  const { viewStore } = useEditorSession();
  const canEdit = useAppSelector(selectCanEdit);
  const canUndo = useAppSelector(selectCanUndo);
  const canRedo = useAppSelector(selectCanRedo);
  const isComparing = useViewState(view => view.isComparing);

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton icon="chevron-left" label={t('common:back')} onPress={onBack} />
      </View>
      <IconButton
        icon="undo"
        label={t('undo')}
        appearance="plain"
        disabled={!canUndo}
        onPress={() => dispatch(undoEdit())}
      />
      <IconButton
        icon="redo"
        label={t('redo')}
        appearance="plain"
        disabled={!canRedo}
        onPress={() => dispatch(redoEdit())}
      />
      <IconButton
        icon="compare"
        label={t('compare')}
        appearance={isComparing ? 'selected' : 'plain'}
        onPressIn={() => viewStore.setState({ isComparing: true })}
        onPressOut={() => viewStore.setState({ isComparing: false })}
      />
      <View style={[styles.side, styles.trailingSide]}>
        <PrimaryButton size="small" label={t('export')} disabled={!canEdit} onPress={onExport} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: editorSizes.header,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
  },
  side: { flexGrow: 1, flexDirection: 'row' },
  trailingSide: { justifyContent: 'flex-end' },
});
