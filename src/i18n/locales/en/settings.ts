export const settings = {
  title: 'Settings',
  newEffects: {
    title: 'New effects',
    sample: 'Sample of the default effect',
    footer: 'Large faces and targets are covered more strongly. For text, use Solid.',
  },
  export: { title: 'Export' },
  privacy: {
    title: 'Privacy',
    onDeviceTitle: 'Everything stays on this phone',
    onDeviceBody:
      'Veilcut finds faces and edits on your device. It has no account, uploads nothing and collects nothing. Exports go to your photo library, which your phone may back up.',
    limitsTitle: 'Check before you share',
    limitsBody:
      'Auto Faces can miss a face, and mosaic or blur can sometimes be reversed. Voices, clothes and places can also identify someone.',
  },
  storage: {
    title: 'Storage',
    projectCount_one: '{{count}} project',
    projectCount_other: '{{count}} projects',
    deleteAll: 'Delete all projects',
  },
  deleteAllDialog: {
    title: 'Delete all projects?',
    body: 'Their edits are removed from Veilcut. Your photo library is not changed.',
    cameraBody_one:
      '{{count}} project was shot in Veilcut and holds the only copy of its original. It will be lost.',
    cameraBody_other:
      '{{count}} projects were shot in Veilcut and hold the only copy of their originals. They will be lost.',
  },
  about: {
    title: 'About',
    notices: 'Open-source notices',
    footer: 'Veilcut {{version}} · Language follows your device',
  },
};
