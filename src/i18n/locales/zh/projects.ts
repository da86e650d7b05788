import type { SingleFormTranslations } from '../../translationTypes';

export const projects: SingleFormTranslations['projects'] = {
  offlineBadge: '离线处理，不会上传',
  settings: '设置',
  import: '导入',
  camera: '相机',
  loading: '正在加载项目',
  empty: { title: '还没有项目', body: '分享前遮盖人脸、车牌和屏幕。所有内容都留在这部手机上。' },
  failed: { title: '无法加载项目', body: '没有删除任何内容，请重试。' },
  importing: { title: '正在导入…', body: '原文件不会被更改。' },
  card: { unreadable: '无法打开', hint: '长按可删除' },
  deleteDialog: {
    title: '删除此项目？',
    import: '其编辑内容将从 Veilcut 中移除，相册不受影响。',
    camera: '这是在 Veilcut 中拍摄的，是原片的唯一副本，删除后无法恢复。',
  },
};
