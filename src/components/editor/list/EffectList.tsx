import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { editorSizes } from '../../../config/editorTheme';
import { colors, spacing } from '../../../config/theme';
import { clamp } from '../../../domain/geometry';
import { useSortedEffects } from '../../../hooks/editor/useSortedEffects';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectCanEdit } from '../../../store/selectors';
import type { Effect } from '../../../types/effect';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { EffectRow } from './EffectRow';

interface EffectListProps {
  /** Points of the list that are above the home bar at the default height. */
  visibleHeight: number;
}

function getRowLayout(_effects: unknown, index: number) {
  return { index, length: editorSizes.row, offset: index * editorSizes.row };
}

export const EffectList = memo(function EffectList({ visibleHeight }: EffectListProps) {
  const { t } = useTranslation('editor');
  const insets = useSafeAreaInsets();
  const effects = useSortedEffects();
  const selectedEffectId = useAppSelector(state => state.editor.selectedEffectId);
  const canEdit = useAppSelector(selectCanEdit);
  const list = useRef<FlatList<Effect>>(null);
  const scrollOffset = useRef(0);

  const selectedIndex = effects.findIndex(({ id }) => id === selectedEffectId);
  useEffect(() => {
    if (selectedIndex >= 0) {
      const rowTop = selectedIndex * editorSizes.row;
      const offset = clamp(scrollOffset.current, rowTop + editorSizes.row - visibleHeight, rowTop);
      list.current?.scrollToOffset({ offset });
    }
  }, [selectedIndex, visibleHeight]);

  if (effects.length === 0) {
    return (
      <View style={[styles.empty, { height: visibleHeight }]}>
        <Icon name="layers-outline" size="lg" color={colors.textMuted} />
        <AppText variant="label" tone="muted" isCompact>
          {t('list.empty')}
        </AppText>
      </View>
    );
  }

  return (
    <FlatList
      ref={list}
      data={effects}
      keyExtractor={effect => effect.id}
      getItemLayout={getRowLayout}
      renderItem={({ item }) => (
        <EffectRow effect={item} isSelected={item.id === selectedEffectId} canEdit={canEdit} />
      )}
      onScroll={event => (scrollOffset.current = event.nativeEvent.contentOffset.y)}
      initialNumToRender={8}
      windowSize={7}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  );
});

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
