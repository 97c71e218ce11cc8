type Fields = Record<string, string>;

const attribute = (tag: string, name: string) => new RegExp(`\\s${name}="(.*?)"`).exec(tag)?.[1];

let visitors = 0;

/** Opens a page over HTTP, or posts a form to it. Each request has its own address for the rate limit. */
export async function visit(address, fields?: Fields) {
  const response = await fetch(address, {
    headers: { 'x-forwarded-for': `192.0.2.${visitors++ % 250}` },
    ...(fields && { method: 'POST', body: new URLSearchParams(fields) }),
  });
  const { status, url } = response;
  const text = await response.text();

  /** What the button with this label would post, and where. */
  function form(label: string) {
    const markup = text.match(/<form.*?<\/form>/gs)?.find((each) => each.includes(label));
    if (!markup) throw new Error(`No button "${label}" in: ${text.split('<body>')[1]}`);
    const button = markup.match(/<button.*?<\/button>/gs)?.find((each) => each.includes(label));
    const tags = [...(markup.match(/<input.*?>/gs) ?? []), String(button)];
    const values = tags.map((tag) => [attribute(tag, 'name'), attribute(tag, 'value')]);
    return {
      action: new URL(attribute(markup, 'action') ?? '', url).href,
      fields: Object.fromEntries(values.filter(([name]) => name)) as Fields,
    };
  }

  function press(label: string, typed: Fields = {}) {
    const { action, fields } = form(label);
    return visit(action, { ...fields, ...typed });
  }
  return { status, url, text, form, press };
}
