import type { Translations } from '../../translationTypes';

export const common: Translations['common'] = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  delete: 'Löschen',
  done: 'Fertig',
  retry: 'Wiederholen',
  openSettings: 'Einstellungen öffnen',
  play: 'Abspielen',
  pause: 'Pause',
  style: 'Stil',
  strength: 'Stärke',
  width: 'Breite',
  styles: { mosaic: 'Mosaik', blur: 'Unscharf', solid: 'Deckend' },
  mediaTypes: { photo: 'Foto', video: 'Video' },
  exportModes: { smart: 'Smart (empfohlen)', original: 'Originalqualität' },
  jobTitles: {
    faces: 'Gesichter werden gesucht',
    target: 'Ziel wird verfolgt',
    export: 'Export läuft',
  },
  today: 'Heute, {{time}}',
  yesterday: 'Gestern',
  percent: '{{value}}\u00A0%',
  timeRemaining: {
    unknown: 'Dauer wird geschätzt…',
    seconds_one: 'Noch etwa {{count}} Sekunde',
    seconds_other: 'Noch etwa {{count}} Sekunden',
    minutes_one: 'Noch etwa {{count}} Minute',
    minutes_other: 'Noch etwa {{count}} Minuten',
  },
};
