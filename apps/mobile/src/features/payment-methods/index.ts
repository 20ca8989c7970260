export { AddMethodScreen } from './AddMethodScreen';
export { ExpiryWarnings } from './ExpiryWarnings';
export { MethodsScreen } from './MethodsScreen';
export { useMethodOptions, useNewMethodOptions } from './naming';
export type { NewMethod, TokenSource } from './new-method';
export { NewMethodFields } from './NewMethodFields';
export { canPay, methodsQuery, useSavedMethods, type SavedMethod } from './queries';
export { useAuthentication } from './use-authentication';
