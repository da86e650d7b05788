import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { BackgroundJob } from '../interfaces';

export function createPhoneBackgroundJob(engine: BackgroundJob): BackgroundJob {
  return {
    startBackgroundJob(notificationTitle) {
      activateKeepAwake();
      engine.startBackgroundJob(notificationTitle);
    },
    stopBackgroundJob() {
      deactivateKeepAwake();
      engine.stopBackgroundJob();
    },
  };
}
