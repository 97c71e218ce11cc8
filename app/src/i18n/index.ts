export { useErrorText } from './errors';
export { loadErrorText, useLoadedErrorText } from './errors-on-demand';
export { useFieldTexts } from './fields';
export { defineTexts, useLanguage, useTexts, type Language, type Texts } from './texts';
export { useWords } from './words';
