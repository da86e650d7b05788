import type { SingleFormTranslations } from '../../translationTypes';

export const camera: SingleFormTranslations['camera'] = {
  mode: '拍摄模式',
  takePhoto: '拍照',
  startRecording: '开始录像',
  stopRecording: '停止录像',
  flip: '切换摄像头',
  flash: '闪光灯',
  recordingTime: '录像时长 {{time}}',
  settings: '设置',
  microphoneDenied: '麦克风已关闭，视频将没有声音。',
  denied: {
    title: '相机权限已关闭',
    body: '请在设置中允许使用相机。拍摄的内容只会留在这部手机上。',
  },
  unavailable: { title: '未找到相机', body: '你仍可从相册导入照片或视频。', action: '返回项目' },
};
