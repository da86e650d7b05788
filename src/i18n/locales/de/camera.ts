import type { Translations } from '../../translationTypes';

export const camera: Translations['camera'] = {
  mode: 'Kameramodus',
  takePhoto: 'Foto aufnehmen',
  startRecording: 'Aufnahme starten',
  stopRecording: 'Aufnahme beenden',
  flip: 'Kamera wechseln',
  flash: 'Blitz',
  recordingTime: 'Aufnahmedauer {{time}}',
  settings: 'Einstellungen',
  microphoneDenied: 'Das Mikrofon ist aus, Videos haben keinen Ton.',
  denied: {
    title: 'Kamerazugriff ist aus',
    body: 'Erlaube die Kamera in den Einstellungen, um hier aufzunehmen. Deine Aufnahmen bleiben auf diesem Telefon.',
  },
  unavailable: {
    title: 'Keine Kamera gefunden',
    body: 'Du kannst trotzdem ein Foto oder Video aus deiner Mediathek importieren.',
    action: 'Zu den Projekten',
  },
};
