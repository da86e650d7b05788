import type { SingleFormTranslations } from '../../translationTypes';

export const settings: SingleFormTranslations['settings'] = {
  title: '设置',
  newEffects: {
    title: '新效果',
    sample: '默认效果示例',
    footer: '较大的人脸和目标会加强遮盖。遮盖文字请使用“纯色”。',
  },
  export: { title: '导出' },
  privacy: {
    title: '隐私',
    onDeviceTitle: '一切都留在这部手机上',
    onDeviceBody:
      'Veilcut 在你的设备上查找人脸并进行编辑，无需账号，不上传也不收集任何内容。导出的文件会存入相册，而手机可能会备份相册。',
    limitsTitle: '分享前请检查',
    limitsBody:
      '自动查找可能会漏掉人脸，马赛克或模糊有时也可能被还原。声音、衣着和地点同样可能暴露身份。',
  },
  storage: { title: '存储', projectCount_other: '{{count}} 个项目', deleteAll: '删除所有项目' },
  deleteAllDialog: {
    title: '删除所有项目？',
    body: '其编辑内容将从 Veilcut 中移除，相册不受影响。',
    cameraBody_other:
      '有 {{count}} 个项目是在 Veilcut 中拍摄的，保存着原片的唯一副本，删除后无法恢复。',
  },
  about: { title: '关于', notices: '开源许可', footer: 'Veilcut {{version}} · 语言跟随设备设置' },
};
