import { asTitle, tidyTitle } from '../spreadsheets/cells';
import type { Field, Titles } from './layouts/layout';

export interface Column {
  field: Field;
  /** As the file has it. */
  title: string;
  /** Its place in the sheet, from 0. */
  at: number;
}

/** A test for tidied titles. */
export function goesBy(name: string | RegExp): (title: string) => boolean {
  if (typeof name !== 'string') return (title) => name.test(title);
  const wanted = tidyTitle(name);
  return (title) => title === wanted;
}

/** The columns of a header that a layout reads. */
export function columnsOf(header: string[], titles: Titles): Column[] {
  const tidied = header.map(tidyTitle);
  return (Object.keys(titles) as Field[]).flatMap((field) => {
    const places = (titles[field] ?? [])
      .map(goesBy)
      .flatMap((test) => tidied.flatMap((title, at) => (test(title) ? at : [])));
    return [...new Set(places)].map((at) => ({ field, title: asTitle(header[at]), at }));
  });
}
