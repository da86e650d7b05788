import type { Translations } from '../../translationTypes';

export const camera: Translations['camera'] = {
  mode: 'Modo de cámara',
  takePhoto: 'Hacer foto',
  startRecording: 'Empezar a grabar',
  stopRecording: 'Detener la grabación',
  flip: 'Cambiar de cámara',
  flash: 'Flash',
  recordingTime: 'Tiempo de grabación {{time}}',
  settings: 'Ajustes',
  microphoneDenied: 'El micrófono está desactivado: los vídeos no tendrán sonido.',
  denied: {
    title: 'Sin acceso a la cámara',
    body: 'Permite la cámara en Ajustes para usarla aquí. Lo que captures se queda en este teléfono.',
  },
  unavailable: {
    title: 'No se encontró ninguna cámara',
    body: 'Aún puedes importar una foto o un vídeo de tu galería.',
    action: 'Volver a los proyectos',
  },
};
