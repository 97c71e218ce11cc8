export { useErrorText } from './errors';
export { useFieldTexts } from './fields';
export { defineTexts, useTexts, type Texts } from './texts';
export { useWords } from './words';
