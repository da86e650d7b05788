import type { SingleFormTranslations } from '../../translationTypes';

export const settings: SingleFormTranslations['settings'] = {
  title: '設定',
  newEffects: {
    title: '新しいエフェクト',
    sample: 'デフォルトのエフェクトの見本',
    footer: '大きな顔や対象はより強く隠されます。文字には「塗りつぶし」を使ってください。',
  },
  export: { title: '書き出し' },
  privacy: {
    title: 'プライバシー',
    onDeviceTitle: 'すべてこの端末内で完結',
    onDeviceBody:
      '顔の検出も編集も端末内で行います。アカウントは不要で、アップロードもデータ収集もしません。書き出し先の写真ライブラリは、端末の設定によりバックアップされることがあります。',
    limitsTitle: '共有する前に確認を',
    limitsBody:
      '顔の自動検出には見落としがあり、モザイクやぼかしは復元されることもあります。声や服装、場所から個人が特定される場合もあります。',
  },
  storage: {
    title: 'ストレージ',
    projectCount_other: '{{count}}件のプロジェクト',
    deleteAll: 'すべてのプロジェクトを削除',
  },
  deleteAllDialog: {
    title: 'すべて削除しますか？',
    body: '編集内容がVeilcutから削除されます。写真ライブラリは変更されません。',
    cameraBody_other:
      '{{count}}件はVeilcutで撮影したもので、オリジナルはここにしかありません。削除すると元に戻せません。',
  },
  about: {
    title: 'このアプリについて',
    notices: 'オープンソースライセンス',
    footer: 'Veilcut {{version}} · 言語は端末の設定に従います',
  },
};
