import {findUser} from 'database/userRepository';
import {hasPremium} from 'domain/entitlement';

export const readIsPremium = async (transaction, clock) =>
  hasPremium(await findUser(transaction), clock);
