import { bankTransferSchema } from './bankTransfers.schemas.js';
import { getBankTransfer } from './bankTransfers.service.js';

export const bankTransferRoutes = [
  {
    method: 'get',
    path: '/bank-transfer',
    operationId: 'getBankTransfer',
    summary: 'Get what a bank needs to transfer the balance',
    access: 'tenant',
    response: { status: 200, schema: bankTransferSchema },
    handle: (dependencies, { caller }) => getBankTransfer(dependencies, caller),
  },
];
