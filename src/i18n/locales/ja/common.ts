import type { SingleFormTranslations } from '../../translationTypes';

export const common: SingleFormTranslations['common'] = {
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  delete: '削除',
  done: '完了',
  retry: '再試行',
  openSettings: '設定を開く',
  play: '再生',
  pause: '一時停止',
  style: 'スタイル',
  strength: '強さ',
  width: '太さ',
  styles: { mosaic: 'モザイク', blur: 'ぼかし', solid: '塗りつぶし' },
  mediaTypes: { photo: '写真', video: 'ビデオ' },
  exportModes: { smart: 'スマート（推奨）', original: 'オリジナル画質' },
  jobTitles: { faces: '顔を検出中', target: '追跡中', export: '書き出し中' },
  today: '今日 {{time}}',
  yesterday: '昨日',
  percent: '{{value}}%',
  timeRemaining: {
    unknown: '残り時間を計算中…',
    seconds_other: '残り約{{count}}秒',
    minutes_other: '残り約{{count}}分',
  },
};
