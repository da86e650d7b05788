import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { NoticeRow } from '../components/settings/NoticeRow';
import { libraries, licenseTexts } from '../config/notices.json';
import { spacing } from '../config/theme';

export function NoticesScreen() {
  const { t } = useTranslation('settings');
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader title={t('about.notices')} />
      <FlatList
        data={libraries}
        keyExtractor={({ name }) => name}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        renderItem={({ item: { name, license, textIndex } }) => (
          <NoticeRow name={name} license={license} text={licenseTexts[textIndex]} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg, gap: spacing.sm },
});
