import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../config/theme';
import { IconButton } from '../common/IconButton';

interface CameraFrameProps {
  isOverPicture?: boolean;
  topCenter?: ReactNode;
  topRight?: ReactNode;
  children?: ReactNode;
}

/** The safe area of the Camera screen, with the Close button that every state has. */
export function CameraFrame({ isOverPicture, topCenter, topRight, children }: CameraFrameProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.topBar}>
        <IconButton
          icon="close"
          label={t('close')}
          appearance={isOverPicture ? 'overlay' : 'filled'}
          onPress={() => navigation.goBack()}
        />
        {topCenter}
        <View style={styles.topRight}>{topRight}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  topBar: {
    height: sizes.header,
    paddingHorizontal: spacing.lg - spacing.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  topRight: { width: sizes.touchTarget },
});
