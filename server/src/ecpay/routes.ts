import { roleAllows } from '@einvoice/core/api/key';
import { PROBLEM_STATUS } from '@einvoice/core/api/problem';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { parseJson } from '../http/json';
import { useLoadLimit } from '../http/load-limit';
import { asRefusal } from '../http/problems';
import type { KeyCheck } from '../keys/key-check';
import {
  createAdmission,
  EnvelopeFault,
  merchantIdOf,
  type Envelope,
  type Opened,
} from './admission';
import type { Answer, Call } from './call';
import { CALLS, UNKNOWN_CALL } from './calls/calls';
import { encryptData } from './envelope';
import { Fault, faultOf, needsRole } from './faults';

type Request = FastifyRequest<{ Body: Envelope | null | undefined }>;

/** Once the envelope is open, even a fault goes back inside it. */
async function answerOf(call: Call, opened: Opened, reply: FastifyReply): Promise<Answer> {
  try {
    if (!roleAllows(opened.caller.role, call.role)) throw needsRole(call.role);
    return { RtnCode: 1, RtnMsg: '成功', ...(await call.answer({ ...opened, reply })) };
  } catch (error) {
    const fault =
      error instanceof Fault ? error : faultOf(asRefusal(error as FastifyError, reply.request));
    return { RtnCode: fault.rtnCode, RtnMsg: fault.message };
  }
}

/** Serves the calls of ECPay's B2C invoice API, for shops whose software was written for it. */
export async function useEcpay(
  app: FastifyInstance,
  server: ServerContext,
  countWrongKey: KeyCheck,
): Promise<void> {
  const admit = createAdmission(server);

  const envelopeTo = ({ body }: Request, TransCode: number, TransMsg: string): object => ({
    MerchantID: merchantIdOf(body),
    RpHeader: { Timestamp: Math.floor(server.clock().getTime() / 1000) },
    TransCode,
    TransMsg,
    Data: '',
  });

  const serve =
    (call: Call) =>
    async (request: Request, reply: FastifyReply): Promise<object> => {
      const opened = await admit(request.body);
      request.caller = opened.caller;
      const answer = await answerOf(call, opened, reply);
      const Data = call.isPlain ? answer : encryptData(opened.credentials, answer);
      return { ...envelopeTo(request, 1, 'Success'), Data };
    };

  async function refuse(error: unknown, request: Request, reply: FastifyReply): Promise<object> {
    if (error instanceof EnvelopeFault) {
      reply.status(500);
      return countWrongKey(request, reply).then(
        () => envelopeTo(request, error.transCode, error.message),
        (tooMany) => refuse(tooMany, request, reply),
      );
    }
    const refusal = asRefusal(error as FastifyError, request);
    reply.status(PROBLEM_STATUS[refusal.code]);
    return envelopeTo(request, reply.statusCode, faultOf(refusal).message);
  }

  await app.register(
    async (ecpay) => {
      // With no credentials possible, no stranger's body need be read.
      if (!server.settings.secretKey) {
        ecpay.addHook('onRequest', (_request, _reply, done) => done(new EnvelopeFault(115)));
      }
      useLoadLimit(ecpay);
      ecpay.setErrorHandler((error, request, reply) => refuse(error, request as Request, reply));
      // One client sends its JSON under the media type of a form.
      ecpay.removeAllContentTypeParsers();
      ecpay.addContentTypeParser(
        '*',
        { parseAs: 'buffer' },
        (request: FastifyRequest, body: Buffer) =>
          parseJson(request, body).catch(() => Promise.reject(new EnvelopeFault(110))),
      );
      for (const [name, call] of Object.entries(CALLS)) ecpay.post(`/${name}`, serve(call));
      ecpay.post('/*', serve(UNKNOWN_CALL));
    },
    { prefix: '/B2CInvoice' },
  );
}
