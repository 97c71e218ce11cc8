import { schemaState } from '../../db/migrate';
import { checkSecretKey } from '../../keys/ecpay-credentials';
import { ok, warning, type Check } from './finding';

export const checkEcpay: Check = async function* ({ database, store, settings }) {
  if ((await schemaState(database)) !== 'current') return;
  if ((await checkSecretKey(store, settings)) === 0) return;
  yield ok('SECRET_KEY reads the stored credentials.');
  if (!settings.memberCarrierType) {
    yield warning(
      "A sale with ECPay's own carrier (CarrierType 1) is refused.",
      "Set MEMBER_CARRIER_TYPE, or take that choice out of the shop's checkout.",
    );
  }
};
