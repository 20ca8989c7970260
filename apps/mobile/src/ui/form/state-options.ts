import { stateCodes, stateNames } from '@insurance/domain/states';

export const stateOptions = stateCodes.map((code) => ({ value: code, label: stateNames[code] }));
