import type { SingleFormTranslations } from '../../translationTypes';

export const exportSheet: SingleFormTranslations['export'] = {
  titles: { photo: '写真を書き出す', video: 'ビデオを書き出す' },
  export: '書き出す',
  quality: '画質',
  modeDescriptions: { smart: '見た目そのままで小さく', original: '元と同じ画質' },
  photoFormat: '高画質JPEG',
  dimensions: '{{width}} × {{height}} px',
  estimate: '約{{size}}',
  removeSound: '音声を削除',
  notes: {
    nothingCovered: '何も隠されていません',
    visibleFaces_other: '{{count}}件の顔が見えたままです：{{labels}}',
    disabledEffects_other: '{{count}}件のエフェクトがオフです：{{labels}}',
    reviewMoments_other: '確認したい場面が{{count}}か所あります',
    review: '確認',
    scaledDown: '{{width}} × {{height}} pxに縮小されます',
    metadataRemoved: '位置情報とカメラ情報は削除されます',
    diskFull: '空き容量が足りません。{{required}}必要ですが、空きは{{free}}です。',
  },
  uncoveredDialog: {
    title: '何も隠されていません',
    body: 'すべての顔や細部が見えたまま書き出されます。',
    confirm: 'このまま書き出す',
  },
  running: { title: '書き出し中…', hint: '完了までVeilcutを開いたままにしてください。' },
  stopDialog: {
    title: '書き出しを中止しますか？',
    body: 'ライブラリには保存されません。編集内容は残ります。',
    confirm: '中止',
    cancel: '続ける',
  },
  notSaved: { title: '保存できませんでした' },
  saved: {
    title: 'ライブラリに保存しました',
    preview: '保存したファイル',
    smaller: '{{size}}（元より{{percent}}小さくなりました）',
    hint: '共有する前にもう一度ご確認ください。',
    playbackFailed: 'ここでは再生できません。ライブラリで開いてください。',
    share: '共有',
  },
};
