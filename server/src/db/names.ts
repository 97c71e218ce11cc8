// Columns are snake_case in SQL and camelCase in code. The few names in use are converted once.

function memoised(convert: (name: string) => string): (name: string) => string {
  const known = new Map<string, string>();
  return (name) => {
    let converted = known.get(name);
    if (converted === undefined) {
      converted = convert(name);
      known.set(name, converted);
    }
    return converted;
  };
}

export const snakeCase = memoised((name) =>
  name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`),
);

export const camelCase = memoised((name) =>
  name.replace(/_([a-z])/g, (_, letter: string) => letter.toUpperCase()),
);

export function renameKeys(row: object, rename: (name: string) => string): object {
  const renamed: Record<string, unknown> = {};
  for (const name in row) renamed[rename(name)] = row[name as keyof object];
  return renamed;
}
