export { useErrorText } from './errors';
export { useFieldTexts } from './fields';
export { defineTexts, useLanguage, useTexts, type Language, type Texts } from './texts';
export { useWords } from './words';
