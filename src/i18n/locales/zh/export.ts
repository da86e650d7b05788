import type { SingleFormTranslations } from '../../translationTypes';

export const exportSheet: SingleFormTranslations['export'] = {
  titles: { photo: '导出照片', video: '导出视频' },
  export: '导出',
  quality: '画质',
  modeDescriptions: { smart: '文件更小，观感不变', original: '与原片画质相同' },
  photoFormat: '高画质 JPEG',
  dimensions: '{{width}} × {{height}} 像素',
  estimate: '约 {{size}}',
  removeSound: '移除声音',
  notes: {
    nothingCovered: '尚未遮盖任何内容',
    visibleFaces_other: '{{count}} 张人脸保持可见：{{labels}}',
    disabledEffects_other: '{{count}} 个效果已关闭：{{labels}}',
    reviewMoments_other: '有 {{count}} 处建议检查',
    review: '检查',
    scaledDown: '将缩小至 {{width}} × {{height}} 像素',
    metadataRemoved: '位置和相机信息将被移除',
    diskFull: '空间不足。导出需要 {{required}}，当前可用 {{free}}。',
  },
  uncoveredDialog: {
    title: '尚未遮盖任何内容',
    body: '导出后所有人脸和细节都将可见。',
    confirm: '仍然导出',
  },
  running: { title: '正在导出…', hint: '完成前请保持 Veilcut 打开。' },
  stopDialog: {
    title: '停止导出？',
    body: '不会存入相册，你的编辑会保留。',
    confirm: '停止',
    cancel: '继续',
  },
  notSaved: { title: '未存入相册' },
  saved: {
    title: '已存入相册',
    preview: '已保存的文件',
    smaller: '{{size}}，比原片小 {{percent}}',
    hint: '分享前请再检查一遍。',
    playbackFailed: '无法在此播放，请在相册中打开。',
    share: '分享',
  },
};
