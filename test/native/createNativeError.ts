/** The shape in which React Native delivers a native module's rejection. */
export function createNativeError(code, message) {
  return Object.assign(new Error(message), { code });
}
