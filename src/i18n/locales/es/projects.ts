import type { Translations } from '../../translationTypes';

export const projects: Translations['projects'] = {
  offlineBadge: 'Sin conexión, nada se sube',
  settings: 'Ajustes',
  import: 'Importar',
  camera: 'Cámara',
  loading: 'Cargando proyectos',
  empty: {
    title: 'Aún no hay proyectos',
    body: 'Oculta caras, matrículas y pantallas antes de compartir. Todo se queda en este teléfono.',
  },
  failed: {
    title: 'No se cargaron tus proyectos',
    body: 'No se eliminó nada. Inténtalo de nuevo.',
  },
  importing: { title: 'Importando…', body: 'El original no se modifica.' },
  card: { unreadable: 'No se puede abrir', hint: 'Mantén pulsado para eliminar' },
  deleteDialog: {
    title: '¿Eliminar este proyecto?',
    import: 'Sus cambios se eliminan de Veilcut. Tu galería no se modifica.',
    camera: 'Lo capturaste en Veilcut, así que es la única copia del original. Se perderá.',
  },
};
