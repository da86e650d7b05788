import type { Translations } from '../../translationTypes';

export const settings: Translations['settings'] = {
  title: 'Einstellungen',
  newEffects: {
    title: 'Neue Effekte',
    sample: 'Beispiel des Standardeffekts',
    footer: 'Große Gesichter und Ziele werden stärker verdeckt. Nimm für Text „Deckend“.',
  },
  export: { title: 'Export' },
  privacy: {
    title: 'Datenschutz',
    onDeviceTitle: 'Alles bleibt auf diesem Telefon',
    onDeviceBody:
      'Veilcut sucht Gesichter und bearbeitet auf deinem Gerät. Es hat kein Konto, lädt nichts hoch und sammelt nichts. Exporte landen in deiner Mediathek, die dein Telefon eventuell in der Cloud sichert.',
    limitsTitle: 'Vor dem Teilen prüfen',
    limitsBody:
      'Die Suche kann ein Gesicht übersehen, und Mosaik oder Unschärfe lassen sich manchmal umkehren. Auch Stimmen, Kleidung und Orte können jemanden verraten.',
  },
  storage: {
    title: 'Speicher',
    projectCount_one: '{{count}} Projekt',
    projectCount_other: '{{count}} Projekte',
    deleteAll: 'Alle Projekte löschen',
  },
  deleteAllDialog: {
    title: 'Alle Projekte löschen?',
    body: 'Die Bearbeitungen werden aus Veilcut entfernt. Deine Mediathek bleibt unverändert.',
    cameraBody_one:
      '{{count}} Projekt wurde in Veilcut aufgenommen und enthält die einzige Kopie des Originals. Sie geht verloren.',
    cameraBody_other:
      '{{count}} Projekte wurden in Veilcut aufgenommen und enthalten die einzigen Kopien der Originale. Sie gehen verloren.',
  },
  about: {
    title: 'Info',
    notices: 'Open-Source-Lizenzen',
    footer: 'Veilcut {{version}} · Sprache wie auf deinem Gerät',
  },
};
