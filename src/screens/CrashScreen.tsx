import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { MessageView } from '../components/common/MessageView';
import { PrimaryButton } from '../components/common/PrimaryButton';
import { Screen } from '../components/common/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation('errors');
  return (
    <Screen>
      <MessageView
        icon="alert-circle-outline"
        title={t('crash.title')}
        body={t('crash.body')}
        actions={<PrimaryButton label={t('crash.action')} onPress={resetErrorBoundary} />}
      />
    </Screen>
  );
}
