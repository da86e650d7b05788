import type { Translations } from '../../translationTypes';

export const projects: Translations['projects'] = {
  offlineBadge: 'Offline, kein Upload',
  settings: 'Einstellungen',
  import: 'Importieren',
  camera: 'Kamera',
  loading: 'Projekte werden geladen',
  empty: {
    title: 'Noch keine Projekte',
    body: 'Verdecke Gesichter, Kennzeichen und Bildschirme vor dem Teilen. Alles bleibt auf diesem Telefon.',
  },
  failed: {
    title: 'Projekte nicht geladen',
    body: 'Es wurde nichts gelöscht. Versuche es erneut.',
  },
  importing: { title: 'Wird importiert…', body: 'Dein Original bleibt unverändert.' },
  card: { unreadable: 'Lässt sich nicht öffnen', hint: 'Zum Löschen gedrückt halten' },
  deleteDialog: {
    title: 'Projekt löschen?',
    import: 'Die Bearbeitung wird aus Veilcut entfernt. Deine Mediathek bleibt unverändert.',
    camera:
      'Das hast du in Veilcut aufgenommen. Es ist die einzige Kopie des Originals und geht verloren.',
  },
};
