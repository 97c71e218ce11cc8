import { winnerListParts } from '../../dev/turnkey/lottery';
import { outsideRefund } from '../support/outside';
import { BRANCH } from '../support/sellers';
import { line, type TestShop } from '../support/shop';

/** A value in a request, such as `['body', 'items', 0, 'quantity']`. */
export type Place = (string | number)[];

/** Sound values for the fields that some call requires. */
const SOUND = {
  description: '拿鐵',
  quantity: 1,
  unitPrice: 105,
  price: 105,
  ids: '00000000-0000-7000-8000-000000000000',
  seq: 1,
  amount: 1,
  reason: '打錯',
  note: '平台查無',
  name: 'till',
  taxId: '04595252',
  qrAesKey: '00112233445566778899AABBCCDDEEFF',
  period: '202702',
  prefix: 'CD',
  startNo: 0,
  endNo: 49,
  firstNo: 0,
  sellerTaxId: BRANCH.taxId,
  booklets: 1,
  printer: 'counter',
  recipient: '收件人',
  address: '臺北市範例路1號',
  from: '2027-01-01',
  to: '2027-01-31',
};

export const TRACK_FILE =
  '營業人統編,發票類別代號,發票類別,發票期別,發票字軌名稱,發票起號,發票迄號\r\n' +
  '12345675,07,一般稅額計算,116/03 ~ 116/04,NQ,42519550,42522049\r\n';

const FILES = { 'text/csv': TRACK_FILE, 'application/octet-stream': '品名,售價\n拿鐵,105\n' };

const WINNER = { number: 'ZZ00000001', date: '20261201', randomCode: '1234', totalAmount: 105 };

export const OUTSIDE = outsideRefund({ items: [line(10_000)], totalAmount: 10_000 }, 1);

/** For the calls whose sound body does not follow from their schema. */
const BODIES = {
  giveOutsideAllowance: OUTSIDE,
  createMemberLink: { memberId: '1' },
  importWinners: winnerListParts({
    sellerTaxId: '12345675',
    period: '202612',
    type: 'Y',
    winners: [WINNER],
  })[0],
};

function soundValue(schema, name = '') {
  if (schema.items) return [soundValue(schema.items, name)];
  if (!schema.properties) return schema.enum?.[0] ?? SOUND[name];
  const { required = [], properties } = schema;
  return Object.fromEntries(required.map((key) => [key, soundValue(properties[key], key)]));
}

function placesIn(schema, place: Place): Place[] {
  const parts = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [place, ...parts.flatMap(([key, part]) => placesIn(part, [...place, key]))];
}

/** Every call in the server's own description of its API. */
export const endpointsOf = ({ paths }) =>
  Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => {
      const { parameters = [], requestBody, operationId } = paths[path][method];
      const json = requestBody?.content['application/json']?.schema;
      const places: Place[] = [
        // One hook reads that header for every call, so one call is enough to try it.
        ...parameters
          .filter(({ name }) => name !== 'X-Seller' || operationId === 'getHealth')
          .map((parameter) => [parameter.in, parameter.name]),
        ...(requestBody ? placesIn(json ?? {}, ['body']) : []),
      ];
      const [type = 'application/json'] = Object.keys(requestBody?.content ?? {});
      const body = BODIES[operationId] ?? (json ? soundValue(json) : FILES[type]);
      const needed = parameters.filter((each) => each.in === 'query' && each.required);
      const query = Object.fromEntries(needed.map(({ name }) => [name, SOUND[name]]));
      return { method: method.toUpperCase(), path, operationId, places, type, query, body };
    }),
  );

export type Endpoint = ReturnType<typeof endpointsOf>[number];

function withValue(whole, [key, ...below]: Place, value: unknown) {
  if (key === undefined) return value;
  const copy = typeof key === 'number' ? [] : { ...(whole instanceof Object && whole) };
  return Object.assign(copy, { [key]: withValue(whole?.[key], below, value) });
}

const asText = (value: unknown) => (typeof value === 'string' ? value : JSON.stringify(value));
const inUrl = (value: unknown) => encodeURIComponent(asText(value).toWellFormed());

/** Sends the endpoint's sound request, with these values put in. */
export function send(shop: TestShop, endpoint: Endpoint, ids: object, changes: [Place, unknown][]) {
  const { path, query, header, body } = changes.reduce(
    (request, [place, value]) => withValue(request, place, value),
    {
      path: { period: SOUND.period, ...ids },
      query: endpoint.query,
      header: {},
      body: endpoint.body,
    },
  );
  const url = endpoint.path.replace(/\{(\w+)\}/g, (_, name) => inUrl(path[name]));
  const search = Object.entries(query).map(([name, value]) => `${name}=${inUrl(value)}`);
  const headers = Object.entries(header).map(([name, value]) => [
    name.toLowerCase(),
    asText(value),
  ]);
  const encode = endpoint.type in FILES ? asText : JSON.stringify;
  return shop.call(endpoint.method, `${url}?${search.join('&')}`, encode(body), {
    'content-type': endpoint.type,
    ...Object.fromEntries(headers),
  });
}
