export interface Element {
  /** Without its prefix. */
  name: string;
  namespace: string;
  /** Empty if it has children. */
  text: string;
  children: Element[];
  /** Where in the file's text it begins. */
  start: number;
}

/** The outermost elements that pass the test, at any depth. */
export function outermost(root: Element, test: (element: Element) => boolean): Element[] {
  const found: Element[] = [];
  const visit = (element: Element): unknown =>
    test(element) ? found.push(element) : element.children.forEach(visit);
  visit(root);
  return found;
}

export const findAll = (element: Element | undefined, name: string): Element[] =>
  element ? outermost(element, (candidate) => candidate.name === name) : [];

export const find = (element: Element | undefined, name: string): Element | undefined =>
  findAll(element, name)[0];

export const textOf = (element: Element | undefined, name: string): string =>
  find(element, name)?.text ?? '';
