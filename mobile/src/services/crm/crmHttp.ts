import { client } from '../api';
import { createCrmService, type Transport } from './crmService';

export const httpTransport: Transport = async request =>
  (await client.request(request)).data;

/** For the calls that need a connection, and so pass the queue by. */
export const crmService = createCrmService(httpTransport);
