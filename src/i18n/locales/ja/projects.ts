import type { SingleFormTranslations } from '../../translationTypes';

export const projects: SingleFormTranslations['projects'] = {
  offlineBadge: 'オフライン・アップロードなし',
  settings: '設定',
  import: '読み込む',
  camera: 'カメラ',
  loading: 'プロジェクトを読み込み中',
  empty: {
    title: 'プロジェクトはまだありません',
    body: '共有する前に、顔やナンバー、画面を隠せます。すべてこの端末内で完結します。',
  },
  failed: {
    title: 'プロジェクトを読み込めません',
    body: '何も削除されていません。もう一度お試しください。',
  },
  importing: { title: '読み込み中…', body: '元のファイルは変更されません。' },
  card: { unreadable: '開けません', hint: '長押しで削除' },
  deleteDialog: {
    title: 'プロジェクトを削除しますか？',
    import: '編集内容がVeilcutから削除されます。写真ライブラリは変更されません。',
    camera: 'Veilcutで撮影したため、オリジナルはここにしかありません。削除すると元に戻せません。',
  },
};
