import { usePreventRemove } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraFrame } from '../components/camera/CameraFrame';
import { Viewfinder } from '../components/camera/Viewfinder';
import { MessageView } from '../components/common/MessageView';
import { PrimaryButton } from '../components/common/PrimaryButton';
import { useCapture } from '../hooks/useCapture';
import { useOpenSystemSettings } from '../hooks/useOpenSystemSettings';
import { usePermission } from '../hooks/usePermission';
import type { CameraStatus } from '../services/interfaces';
import type { RootStackParamList } from '../types/navigation';

type CameraScreenProps = NativeStackScreenProps<RootStackParamList, 'Camera'>;

export function CameraScreen({ navigation }: CameraScreenProps) {
  const { t } = useTranslation(['camera', 'common']);
  const openSystemSettings = useOpenSystemSettings();
  const permission = usePermission('camera', true);
  const [status, setStatus] = useState<CameraStatus>();
  const capture = useCapture();
  const { phase, projectId } = capture;

  // Leaving during a recording stops it, and it opens in the Editor like any other.
  usePreventRemove(phase !== 'idle', capture.stopRecording);

  useEffect(() => {
    if (projectId && phase === 'idle') {
      navigation.replace('Editor', { projectId });
    }
  }, [navigation, phase, projectId]);

  if (permission === 'pending') {
    return <CameraFrame />;
  }
  if (permission === 'denied') {
    return (
      <CameraFrame>
        <MessageView
          icon="camera-off-outline"
          title={t('denied.title')}
          body={t('denied.body')}
          actions={<PrimaryButton label={t('common:openSettings')} onPress={openSystemSettings} />}
        />
      </CameraFrame>
    );
  }
  if (status?.state === 'unavailable') {
    return (
      <CameraFrame>
        <MessageView
          icon="camera-off-outline"
          title={t('unavailable.title')}
          body={t('unavailable.body')}
          actions={<PrimaryButton label={t('unavailable.action')} onPress={navigation.goBack} />}
        />
      </CameraFrame>
    );
  }
  return <Viewfinder capture={capture} status={status} onStatusChange={setStatus} />;
}
