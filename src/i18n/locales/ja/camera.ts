import type { SingleFormTranslations } from '../../translationTypes';

export const camera: SingleFormTranslations['camera'] = {
  mode: '撮影モード',
  takePhoto: '写真を撮る',
  startRecording: '録画を開始',
  stopRecording: '録画を停止',
  flip: 'カメラを切り替える',
  flash: 'フラッシュ',
  recordingTime: '録画時間 {{time}}',
  settings: '設定',
  microphoneDenied: 'マイクがオフのため、ビデオに音声は入りません。',
  denied: {
    title: 'カメラへのアクセスがオフです',
    body: '撮影するには設定でカメラを許可してください。撮影したものはこの端末から出ません。',
  },
  unavailable: {
    title: 'カメラが見つかりません',
    body: 'ライブラリから写真やビデオを読み込むことはできます。',
    action: 'プロジェクトに戻る',
  },
};
