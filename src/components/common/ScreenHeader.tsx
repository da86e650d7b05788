import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../config/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
}

export function ScreenHeader({ title }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label={t('back')} onPress={() => navigation.goBack()} />
      <AppText role="heading" variant="headline" isCentered isCompact style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    paddingHorizontal: spacing.lg - spacing.xxs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1, marginRight: sizes.touchTarget },
});
