/** @import { BankTransfer, Checkout, Payment, PaymentPage } from '../apiTypes' */

export function createPaymentsApi(httpClient) {
  return {
    /** @returns {Promise<PaymentPage>} */
    listPayments: ({ leaseId, cursor }) =>
      httpClient.get('/payments', { params: { leaseId, cursor } }),

    /** @returns {Promise<Payment>} */
    getPayment: (paymentId) => httpClient.get(`/payments/${encodeURIComponent(paymentId)}`),

    /** @returns {Promise<BankTransfer>} */
    getBankTransfer: (leaseId) => httpClient.get('/bank-transfer', { params: { leaseId } }),

    /** @returns {Promise<Checkout>} */
    startCheckout: (leaseId) => httpClient.post('/payments', undefined, { params: { leaseId } }),

    /**
     * Cancels the checkout unless it was submitted, and returns its current state.
     * @returns {Promise<Payment>}
     */
    closeCheckout: (paymentId) => httpClient.post(`/payments/${paymentId}/cancellation`),
  };
}
