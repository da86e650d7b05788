import type { SingleFormTranslations } from '../../translationTypes';

export const common: SingleFormTranslations['common'] = {
  back: '返回',
  cancel: '取消',
  close: '关闭',
  delete: '删除',
  done: '完成',
  retry: '重试',
  openSettings: '打开设置',
  play: '播放',
  pause: '暂停',
  style: '样式',
  strength: '强度',
  width: '粗细',
  styles: { mosaic: '马赛克', blur: '模糊', solid: '纯色' },
  mediaTypes: { photo: '照片', video: '视频' },
  exportModes: { smart: '智能（推荐）', original: '原始画质' },
  jobTitles: { faces: '正在查找人脸', target: '正在跟踪', export: '正在导出' },
  today: '今天 {{time}}',
  yesterday: '昨天',
  percent: '{{value}}%',
  timeRemaining: {
    unknown: '正在估算时间…',
    seconds_other: '大约还剩 {{count}} 秒',
    minutes_other: '大约还剩 {{count}} 分钟',
  },
};
