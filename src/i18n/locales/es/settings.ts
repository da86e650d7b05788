import type { Translations } from '../../translationTypes';

export const settings: Translations['settings'] = {
  title: 'Ajustes',
  newEffects: {
    title: 'Efectos nuevos',
    sample: 'Muestra del efecto predeterminado',
    footer: 'Las caras y los objetos grandes se cubren con más fuerza. Para texto, usa Sólido.',
  },
  export: { title: 'Exportación' },
  privacy: {
    title: 'Privacidad',
    onDeviceTitle: 'Todo se queda en este teléfono',
    onDeviceBody:
      'Veilcut busca caras y edita en tu dispositivo. No tiene cuenta, no sube nada ni recopila nada. Las exportaciones van a tu galería, que tu teléfono podría copiar en la nube.',
    limitsTitle: 'Revisa antes de compartir',
    limitsBody:
      'La búsqueda puede pasar por alto una cara, y a veces el mosaico o el desenfoque se pueden revertir. La voz, la ropa y los lugares también pueden identificar a alguien.',
  },
  storage: {
    title: 'Almacenamiento',
    projectCount_one: '{{count}} proyecto',
    projectCount_other: '{{count}} proyectos',
    deleteAll: 'Eliminar todos los proyectos',
  },
  deleteAllDialog: {
    title: '¿Eliminar todos los proyectos?',
    body: 'Sus cambios se eliminan de Veilcut. Tu galería no se modifica.',
    cameraBody_one:
      '{{count}} proyecto se capturó en Veilcut y contiene la única copia del original. Se perderá.',
    cameraBody_other:
      '{{count}} proyectos se capturaron en Veilcut y contienen la única copia de sus originales. Se perderán.',
  },
  about: {
    title: 'Información',
    notices: 'Licencias de código abierto',
    footer: 'Veilcut {{version}} · Usa el idioma de tu dispositivo',
  },
};
