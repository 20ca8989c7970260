/** Apart from the rest of `ui`, so that the first screen loads no form library or picker. */
export { FormCheckbox, FormChoice, FormDate, FormSelect, FormText, useField } from './bound';
export { Select } from './Select';
export { stateOptionsIn } from './state-options';
